import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  CANTONAL_KINDS,
  describeCantonalRule,
} from '../../utils/requirements/describeCantonalRule';
import type { RequirementKind } from '../../utils/requirements/requirement';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEligibility } from '../people/useEligibility';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';

/** Renders nothing where cantons add no rule of their own. */
export function CantonalRuleSection({ kind }: { kind: RequirementKind }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile, route } = useEligibility();
  const { canton } = profile.person;
  if (route !== 'ordinary' || !CANTONAL_KINDS.includes(kind)) return null;

  if (!canton) {
    return (
      <RowGroup>
        <ListRow
          title={t('cantonalRules.choose')}
          subtitle={t('cantonalRules.chooseBody')}
          leading={<IconTile icon={MapPin} tone="info" />}
          onPress={() => navigation.navigate('EditAnswer', { step: 'canton' })}
        />
      </RowGroup>
    );
  }

  const { rule, source } = describeCantonalRule(kind, canton);
  return (
    <>
      <Notice
        tone="info"
        title={t('cantonalRules.title', { canton: t(`cantons.${canton}`) })}
        body={rule}
      >
        <Text preset="caption" color="textMuted">
          {source} {t('cantonalRules.caveat')}
        </Text>
      </Notice>
      {kind === 'cantonalResidence' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('cantonalRules.moveTitle')}
          body={t('cantonalRules.moveBody')}
        />
      )}
    </>
  );
}
