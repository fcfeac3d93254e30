import { t } from '../i18n/i18n';
import type { NaturalisationRoute } from '../people/person';
import { LAW_ARTICLES, type LawArticle } from './lawArticles';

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

interface CountingRule {
  title: string;
  body: string;
  article: LawArticle;
}

export function describeCountingRules(route: NaturalisationRoute): CountingRule[] {
  return ROUTE_RULES[route].map((rule) => ({
    title: t(`residence.rules.${rule}.title`),
    body: t(`residence.rules.${rule}.body`),
    article: RULE_ARTICLES[rule],
  }));
}
