import { formatDateRange } from '../dates/formatDate';
import { addDays } from '../dates/isoDate';
import { describeSumTerms, type SumLine } from '../eligibility/describeSumTerms';
import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import { formatArticle } from '../law/lawArticles';
import { markup, type Markup } from './markup';
import type { StatementInput } from './statementInput';

/** The screen's lines. The first is reworded, since "you" and "yesterday" are unclear on paper. */
function listSumLines({ eligibility: { today }, residence, route }: StatementInput): SumLine[] {
  const sinceArrival = {
    title: t('statement.sum.sinceArrival'),
    detail:
      residence.arrivalDate < today
        ? formatDateRange(residence.arrivalDate, addDays(today, -1))
        : t('statement.firstDayNotOver'),
  };
  return describeSumTerms(residence, route).map((line, index) =>
    index === 0 ? { ...line, ...sinceArrival } : line,
  );
}

function renderLine({ title, detail, value, article }: SumLine): Markup {
  return markup`
    <tr>
      <td class="strong">${title}</td>
      <td class="muted">${joinDetails(detail, article && formatArticle(article))}</td>
      <td class="number">${value}</td>
    </tr>`;
}

export function renderSum(input: StatementInput): Markup {
  const { counts, progress } = input.residence;
  const assumedNote = t('statement.sum.assumed', { count: counts.assumedDays });
  return markup`
    <section class="unbroken">
      <h2>${t('statement.sum.title')}</h2>
      <table>
        <thead>
          <tr>
            <th class="label">${t('statement.columns.item')}</th>
            <th>${t('statement.columns.basis')}</th>
            <th class="narrow number">${t('statement.columns.days')}</th>
          </tr>
        </thead>
        <tbody>${listSumLines(input).map(renderLine)}</tbody>
      </table>
      <p class="total">
        <span>${t('residence.sum.total')}</span>
        <b>${formatNumber(progress[input.route].countedDays)}</b>
      </p>
      ${counts.assumedDays > 0 && markup`<p class="remark">${assumedNote}</p>`}
    </section>`;
}
