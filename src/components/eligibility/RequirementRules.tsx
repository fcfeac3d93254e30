import { useTranslation } from 'react-i18next';
import { LAW_ARTICLES } from '../../utils/law/lawArticles';
import type { RequirementKind } from '../../utils/requirements/requirement';
import { RuleRow } from '../law/RuleRow';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

const RULE_ARTICLES = {
  cPermitHeld: LAW_ARTICLES.ordinaryResidence,
  cPermitGrant: LAW_ARTICLES.cPermit,
  maritalUnion: LAW_ARTICLES.maritalUnion,
  spouseCitizenship: LAW_ARTICLES.simplifiedRoute,
  languageLevels: LAW_ARTICLES.language,
  languageProof: LAW_ARTICLES.language,
  exceptions: LAW_ARTICLES.exceptions,
  familiarity: LAW_ARTICLES.knowledge,
  knowledgeTest: LAW_ARTICLES.knowledge,
  livelihood: LAW_ARTICLES.work,
  socialAssistance: LAW_ARTICLES.work,
  convictions: LAW_ARTICLES.record,
  openProceedings: LAW_ARTICLES.record,
  debts: LAW_ARTICLES.record,
  values: LAW_ARTICLES.values,
  familyIntegration: LAW_ARTICLES.integration,
  security: LAW_ARTICLES.security,
  cantonalMinimum: LAW_ARTICLES.cantonalResidence,
};

/** `CountingRules` explains the residence requirement. */
type ExplainedKind = Exclude<RequirementKind, 'residence'>;

const REQUIREMENT_RULES: Record<ExplainedKind, (keyof typeof RULE_ARTICLES)[]> = {
  cPermit: ['cPermitGrant', 'cPermitHeld'],
  marriage: ['maritalUnion', 'spouseCitizenship'],
  languageSpoken: ['languageLevels', 'languageProof', 'exceptions'],
  languageWritten: ['languageLevels', 'languageProof', 'exceptions'],
  civicsKnowledge: ['familiarity', 'knowledgeTest'],
  workEducation: ['livelihood', 'socialAssistance', 'exceptions'],
  cleanRecord: [
    'convictions',
    'openProceedings',
    'debts',
    'values',
    'familyIntegration',
    'security',
  ],
  cantonalResidence: ['cantonalMinimum'],
};

export function RequirementRules({ kind }: { kind: ExplainedKind }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('eligibility.detail.rulesTitle')} />
      <RowGroup>
        {REQUIREMENT_RULES[kind].map((rule) => (
          <RuleRow
            key={rule}
            title={t(`requirementRules.${rule}.title`)}
            body={t(`requirementRules.${rule}.body`)}
            article={RULE_ARTICLES[rule]}
          />
        ))}
      </RowGroup>
    </>
  );
}
