import { useTranslation } from 'react-i18next';
import { describeCountingRules } from '../../utils/law/describeCountingRules';
import type { NaturalisationRoute } from '../../utils/people/person';
import { RuleRow } from '../law/RuleRow';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

export function CountingRules({ route }: { route: NaturalisationRoute }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('residence.rulesTitle')} />
      <RowGroup>
        {describeCountingRules(route).map((rule) => (
          <RuleRow key={rule.title} {...rule} />
        ))}
      </RowGroup>
    </>
  );
}
