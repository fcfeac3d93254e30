import { formatDate } from '../dates/formatDate';
import { compareDates, type IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import type { Permit } from '../permits/permit';
import type { PermitGap } from '../permits/permitGaps';
import { describeWeight } from '../permits/permitText';
import { markup, type Markup } from './markup';
import type { StatementInput } from './statementInput';

interface PermitRow {
  name: string;
  startDate: IsoDate;
  endText: string;
  weightText: string;
  isAssumed: boolean;
}

function describePermit({ type, startDate, endDate }: Permit): PermitRow {
  const endText = endDate ? formatDate(endDate) : t('statement.permits.noEndDate');
  return {
    name: t(`permits.types.${type}.name`),
    startDate,
    endText: type === 'C' ? t('statement.permits.noTimeLimit') : endText,
    weightText: type === 'other' ? t('statement.permits.assumedWeight') : describeWeight(type),
    isAssumed: type === 'other',
  };
}

function describeGap({ startDate, endDate, assumedDays, assumedType }: PermitGap): PermitRow {
  return {
    name: t('statement.permits.gap'),
    startDate,
    endText: formatDate(endDate),
    weightText: t('statement.permits.gapDetail', {
      count: assumedDays,
      permit: t(`permits.types.${assumedType}.withArticle`),
    }),
    isAssumed: true,
  };
}

function renderRow(row: PermitRow): Markup {
  return markup`
    <tr class="${row.isAssumed && 'assumed'}">
      <td class="strong">${row.name}</td>
      <td>${formatDate(row.startDate)}</td>
      <td>${row.endText}</td>
      <td>${row.weightText}</td>
    </tr>`;
}

function renderTable(rows: PermitRow[]): Markup {
  return markup`
    <table>
      <thead>
        <tr>
          <th class="label">${t('statement.columns.permit')}</th>
          <th class="narrow">${t('statement.columns.from')}</th>
          <th class="narrow">${t('statement.columns.until')}</th>
          <th>${t('statement.columns.weight')}</th>
        </tr>
      </thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`;
}

export function renderPermits({
  eligibility: { profile, today },
  residence,
}: StatementInput): Markup {
  const rows = [
    ...profile.permits.filter((permit) => permit.startDate <= today).map(describePermit),
    ...residence.gaps.filter((gap) => !gap.hasPermitRecord).map(describeGap),
  ].sort((first, second) => compareDates(first.startDate, second.startDate));
  return markup`
    <section class="unbroken">
      <h2>${t('statement.permits.title')}</h2>
      ${rows.length > 0 ? renderTable(rows) : markup`<p>${t('statement.permits.empty')}</p>`}
    </section>`;
}
