import { t } from '../i18n/i18n';

// Fedlex has no English text of the ordinance.
const ACT_URLS = {
  SCA: 'https://www.fedlex.admin.ch/eli/cc/2016/404/en',
  SCO: 'https://www.fedlex.admin.ch/eli/cc/2016/405/de',
  FNIA: 'https://www.fedlex.admin.ch/eli/cc/2007/758/en',
};

export interface LawArticle {
  act: keyof typeof ACT_URLS;
  number: number;
}

export const LAW_ARTICLES = {
  ordinaryResidence: { act: 'SCA', number: 9 },
  security: { act: 'SCA', number: 11 },
  integration: { act: 'SCA', number: 12 },
  cantonalResidence: { act: 'SCA', number: 18 },
  simplifiedRoute: { act: 'SCA', number: 21 },
  countedTime: { act: 'SCA', number: 33 },
  knowledge: { act: 'SCO', number: 2 },
  record: { act: 'SCO', number: 4 },
  values: { act: 'SCO', number: 5 },
  language: { act: 'SCO', number: 6 },
  work: { act: 'SCO', number: 7 },
  exceptions: { act: 'SCO', number: 9 },
  maritalUnion: { act: 'SCO', number: 10 },
  workOrStudyAbroad: { act: 'SCO', number: 16 },
  cPermit: { act: 'FNIA', number: 34 },
  permitLapse: { act: 'FNIA', number: 61 },
} satisfies Record<string, LawArticle>;

export function getArticleUrl({ act, number }: LawArticle): string {
  return `${ACT_URLS[act]}#art_${number}`;
}

/** "Citizenship Act, Art. 9" */
export function formatArticle({ act, number }: LawArticle): string {
  return t('law.citation', { act: t(`law.acts.${act}`), number });
}
