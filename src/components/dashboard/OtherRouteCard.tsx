import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { IconTile } from '../ui/Tile';

/** Renders nothing unless both routes are open. */
export function OtherRouteCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { residence, routeChoice } = useEligibility();
  if (!routeChoice.isSimplifiedOpen) return null;

  const otherRoute = routeChoice.route === 'ordinary' ? 'simplified' : 'ordinary';
  const progress = residence?.progress[otherRoute];
  return (
    <>
      <SectionHeader title={t('dashboard.otherRoute')} />
      <RowGroup>
        <ListRow
          title={t(`residence.routes.${otherRoute}`)}
          subtitle={
            progress &&
            t('residence.thresholds.figures', {
              days: progress.countedDays,
              requiredDays: progress.requiredDays,
            })
          }
          leading={<IconTile icon={Signpost} tone="accent" />}
          onPress={() => navigation.navigate('RouteComparison')}
        />
      </RowGroup>
    </>
  );
}
