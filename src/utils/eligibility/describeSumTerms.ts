import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import { LAW_ARTICLES, type LawArticle } from '../law/lawArticles';
import type { NaturalisationRoute } from '../people/person';
import { describeWeight } from '../permits/permitText';
import { listSumTerms, type SumTerm } from '../residence/residenceSum';
import type { ResidenceAssessment } from './assessResidence';

export interface SumLine {
  title: string;
  detail: string;
  /** The signed, formatted number of days. */
  value: string;
  article?: LawArticle;
}

function describeAbsences({ timeline, counts }: ResidenceAssessment): string {
  const count = timeline.absences.filter((absence) => absence.start < timeline.today).length;
  const longest = t('time.days', { count: counts.longestAbsenceDays });
  return count === 0
    ? t('residence.sum.noAbsences')
    : t('residence.sum.absences', { count, longest });
}

function describeTerm(term: SumTerm, residence: ResidenceAssessment): SumLine {
  const value = formatNumber(term.days);
  switch (term.kind) {
    case 'sinceArrival':
      return {
        title: t('residence.sum.sinceArrival'),
        detail:
          term.days === 0
            ? t('residence.sum.arrivedToday')
            : t('residence.sum.sinceArrivalDetail', { date: residence.arrivalDate }),
        value,
      };
    case 'permitWeight':
      return {
        title: t('residence.sum.permitWeight', {
          permit: t(`permits.types.${term.permitType}.withArticle`),
        }),
        detail: describeWeight(term.permitType),
        value,
        article: LAW_ARTICLES.countedTime,
      };
    case 'abroad':
      return { title: t('residence.sum.abroad'), detail: describeAbsences(residence), value };
    case 'doubled':
      return {
        title: t('residence.sum.doubled'),
        detail: t('residence.sum.doubledDetail'),
        value: `+${value}`,
        article: LAW_ARTICLES.ordinaryResidence,
      };
    case 'rounding':
      return {
        title: t('residence.sum.rounding'),
        detail: t('residence.sum.roundingDetail'),
        value,
      };
  }
}

/** The lines of the sum that adds up to the route's `countedDays`. */
export function describeSumTerms(
  residence: ResidenceAssessment,
  route: NaturalisationRoute,
): SumLine[] {
  const terms = listSumTerms(residence.timeline, { includesDoubling: route === 'ordinary' });
  return terms.map((term) => describeTerm(term, residence));
}
