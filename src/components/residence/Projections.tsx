import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { ResidenceAssessment } from '../../utils/eligibility/assessResidence';
import { describeOutlook } from '../../utils/eligibility/describeOutlook';
import type { StatutoryOutlook } from '../../utils/eligibility/routeProgress';
import type { NaturalisationRoute } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useRunAction } from '../runtime/useRunAction';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { IconTile } from '../ui/Tile';

function StatutoryNotice({ outlook }: { outlook: StatutoryOutlook }) {
  const { t } = useTranslation();
  if (outlook.kind === 'confirmed') return null;
  const title =
    'date' in outlook
      ? t(`residence.statutory.${outlook.kind}Title`, { date: outlook.date })
      : t(`residence.statutory.${outlook.kind}Title`);
  return <Notice tone="info" title={title} body={t(`residence.statutory.${outlook.kind}Body`)} />;
}

/** Both projections, and the mark "the authority confirmed my years" where it applies. */
export function Projections({
  residence,
  route,
}: {
  residence: ResidenceAssessment;
  route: NaturalisationRoute;
}) {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  const runAction = useRunAction();
  const { title, lines } = describeOutlook(residence, route);
  const { statutoryOutlook } = residence.progress[route];
  const isConfirmed = statutoryOutlook?.kind === 'confirmed';

  function setConfirmed(value: boolean) {
    return runAction((runtime) =>
      updatePerson(runtime, person.id, { confirmedYearsRoute: value ? route : null }),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={lines.join(' ')}
          leading={<IconTile icon={Flag} tone="accent" />}
        />
      </RowGroup>
      {statutoryOutlook && <StatutoryNotice outlook={statutoryOutlook} />}
      {(isConfirmed || statutoryOutlook?.kind === 'reached') && (
        <RowGroup>
          <SwitchRow
            title={t('residence.statutory.confirm')}
            value={isConfirmed}
            onChange={setConfirmed}
          />
        </RowGroup>
      )}
    </>
  );
}
