import { groupBy } from '../collections/groupBy';
import { formatDate } from '../dates/formatDate';
import { addDays, getYear, type IsoDate } from '../dates/isoDate';
import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import type { Trip } from '../trips/trip';
import { formatTripDates, getTripName } from '../trips/tripText';
import { listAbsenceRows, type AbsenceRow } from './listAbsenceRows';
import { markup, type Markup } from './markup';
import type { StatementInput } from './statementInput';

function renderTrip(trip: Trip, row: AbsenceRow): Markup {
  const name = getTripName(trip);
  const kind = t(`trips.kinds.${trip.kind}.label`);
  const hasRowDates = row.trips.length === 1 && trip.startDate === row.startDate && !row.isUnderWay;
  const details = joinDetails(
    trip.kind !== 'visit' && kind !== name && kind,
    !hasRowDates && formatTripDates(trip),
  );
  return markup`<div><bdi>${name}</bdi>${details && markup` <span class="muted">(${details})</span>`}</div>`;
}

function describeCounting(row: AbsenceRow, today: IsoDate): string {
  const underWayNote =
    row.startDate === today
      ? t('statement.firstDayNotOver')
      : row.isUnderWay && t('statement.absences.countedUntil', { date: addDays(today, -1) });
  return joinDetails(
    row.isInterruption && t('statement.absences.interruption'),
    row.trips.some((trip) => trip.startDate < row.startDate) && t('statement.absences.fromArrival'),
    underWayNote,
  );
}

function renderRow(row: AbsenceRow, today: IsoDate): Markup {
  const remark = describeCounting(row, today);
  return markup`
    <tr>
      <td></td>
      <td>${formatDate(row.startDate)}</td>
      <td>${row.isUnderWay ? t('trips.phases.underWay') : formatDate(row.endDate)}</td>
      <td>
        ${row.trips.map((trip) => renderTrip(trip, row))}
        ${remark && markup`<div class="remark">${remark}</div>`}
      </td>
      <td class="number">${formatNumber(row.abroadDays)}</td>
    </tr>`;
}

function renderYear(year: number, rows: AbsenceRow[], today: IsoDate): Markup {
  return markup`
    <div class="year">
      <table>
        <thead>
          <tr>
            <th class="year-label">${String(year)}</th>
            <th class="narrow">${t('statement.columns.firstDay')}</th>
            <th class="narrow">${t('statement.columns.lastDay')}</th>
            <th>${t('statement.columns.destination')}</th>
            <th class="days number">${t('statement.columns.days')}</th>
          </tr>
        </thead>
        <tbody>${rows.map((row) => renderRow(row, today))}</tbody>
      </table>
    </div>`;
}

export function renderAbsences({
  eligibility: { profile, today },
  residence,
}: StatementInput): Markup {
  const rows = listAbsenceRows(residence.timeline, profile.trips);
  const heading = markup`<h2>${t('statement.absences.title')}</h2>`;
  if (rows.length === 0) {
    return markup`<section class="unbroken">${heading}<p>${t('statement.absences.empty')}</p></section>`;
  }
  const rowsByYear = groupBy(rows, (row) => getYear(row.startDate));
  return markup`
    <section class="unbroken">
      ${heading}
      <p class="footnote">${t('statement.absences.note')}</p>
      ${[...rowsByYear].map(([year, yearRows]) => renderYear(year, yearRows, today))}
      <p class="total">
        <span>${t('statement.absences.total')}</span>
        <b>${formatNumber(residence.counts.abroadDays)}</b>
      </p>
    </section>`;
}
