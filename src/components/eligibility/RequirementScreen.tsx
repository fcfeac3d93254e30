import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LAW_ARTICLES, type LawArticle } from '../../utils/law/lawArticles';
import { getRequirement } from '../../utils/requirements/listRequirements';
import type { RequirementKind } from '../../utils/requirements/requirement';
import { getRequirementTitle } from '../../utils/requirements/requirementText';
import { EvidenceSection } from '../documents/EvidenceSection';
import { ArticleRow } from '../law/ArticleRow';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useEligibility } from '../people/useEligibility';
import { CountingRules } from '../residence/CountingRules';
import { Card } from '../ui/Card';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { MutedText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CantonalRuleSection } from './CantonalRuleSection';
import { RequirementRules } from './RequirementRules';
import { RequirementStatusSection } from './RequirementStatusSection';

const REQUIREMENT_ARTICLES: Record<RequirementKind, LawArticle> = {
  residence: LAW_ARTICLES.ordinaryResidence,
  cPermit: LAW_ARTICLES.ordinaryResidence,
  marriage: LAW_ARTICLES.simplifiedRoute,
  languageSpoken: LAW_ARTICLES.language,
  languageWritten: LAW_ARTICLES.language,
  civicsKnowledge: LAW_ARTICLES.knowledge,
  workEducation: LAW_ARTICLES.work,
  cleanRecord: LAW_ARTICLES.record,
  cantonalResidence: LAW_ARTICLES.cantonalResidence,
};

export function RequirementScreen({ navigation, route: { params } }: ScreenProps<'Requirement'>) {
  const { t } = useTranslation();
  const eligibility = useEligibility();
  const { kind } = params;
  const requirement = getRequirement(kind, eligibility);
  const isSimplifiedResidence = kind === 'residence' && eligibility.route === 'simplified';

  return (
    <Screen header={<PersonScreenHeader title={t('eligibility.detail.header')} />}>
      <Introduction
        title={getRequirementTitle(kind, eligibility)}
        body={t(`requirements.${kind}.summary`)}
      />
      <ArticleRow
        article={isSimplifiedResidence ? LAW_ARTICLES.simplifiedRoute : REQUIREMENT_ARTICLES[kind]}
      />
      <CantonalRuleSection kind={kind} />
      <RequirementStatusSection requirement={requirement} />
      <EvidenceSection requirement={requirement} />
      <Touchable onPress={() => navigation.navigate('RequirementNote', { kind })}>
        <Card style={styles.note}>
          <Text color={requirement.note ? 'text' : 'textMuted'}>
            {requirement.note || t('eligibility.detail.addNote')}
          </Text>
        </Card>
      </Touchable>
      <SectionHeader title={t('eligibility.detail.papersTitle')} />
      <Card>
        <Text>{t(`requirements.${kind}.papers`)}</Text>
        <MutedText>{t('eligibility.detail.papersCaveat')}</MutedText>
      </Card>
      {kind === 'residence' ? (
        <CountingRules route={eligibility.route} />
      ) : (
        <RequirementRules kind={kind} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 80 } });
