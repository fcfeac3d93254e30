import { useTranslation } from 'react-i18next';
import { LAW_ARTICLES } from '../../utils/law/lawArticles';
import type { NaturalisationRoute } from '../../utils/people/person';
import { RuleRow } from '../law/RuleRow';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

const RULE_ARTICLES = {
  ordinary: LAW_ARTICLES.ordinaryResidence,
  simplified: LAW_ARTICLES.simplifiedRoute,
  weights: LAW_ARTICLES.countedTime,
  doubling: LAW_ARTICLES.ordinaryResidence,
  interruption: LAW_ARTICLES.countedTime,
  workOrStudy: LAW_ARTICLES.workOrStudyAbroad,
  lapse: LAW_ARTICLES.permitLapse,
};

const ROUTE_RULES: Record<NaturalisationRoute, (keyof typeof RULE_ARTICLES)[]> = {
  ordinary: ['ordinary', 'weights', 'doubling', 'interruption', 'workOrStudy', 'lapse'],
  simplified: ['simplified', 'weights', 'interruption', 'workOrStudy', 'lapse'],
};

export function CountingRules({ route }: { route: NaturalisationRoute }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('residence.rulesTitle')} />
      <RowGroup>
        {ROUTE_RULES[route].map((rule) => (
          <RuleRow
            key={rule}
            title={t(`residence.rules.${rule}.title`)}
            body={t(`residence.rules.${rule}.body`)}
            article={RULE_ARTICLES[rule]}
          />
        ))}
      </RowGroup>
    </>
  );
}
