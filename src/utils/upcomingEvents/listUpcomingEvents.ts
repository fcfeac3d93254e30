import { addDays, compareDates, type IsoDate } from '../dates/isoDate';
import { EXPIRY_NOTICE_DAYS, type EvidenceDocument } from '../documents/evidenceDocument';
import type { Eligibility } from '../eligibility/assessEligibility';
import { listUnansweredLetters, type Letter } from '../filing/letter';
import type { Permit } from '../permits/permit';
import type { Trip } from '../trips/trip';

export const UPCOMING_DAYS = 90;

export type UpcomingEvent = { id: string; date: IsoDate } & (
  | { kind: 'residenceComplete' | 'lastSafeReturn' }
  | { kind: 'tripEnd'; trip: Trip }
  | { kind: 'renewalWindowOpening' | 'renewalDeadline' | 'permitEnd'; permit: Permit }
  | { kind: 'replyDeadline'; letter: Letter }
  | { kind: 'documentExpiry'; document: EvidenceDocument }
);

/** Whether missing the event's date has a cost. */
export function isDeadline({ kind }: UpcomingEvent): boolean {
  return kind !== 'residenceComplete' && kind !== 'tripEnd' && kind !== 'renewalWindowOpening';
}

function listResidenceEvents({
  profile,
  residence,
  progress,
  permit,
}: Eligibility): UpcomingEvent[] {
  const events: UpcomingEvent[] = [];
  const isProjectionRelevant =
    !profile.person.filedDate && !residence?.lastInterruption?.isOpenEnded;
  if (progress?.projectedCompletionDate && !progress.hasYears && isProjectionRelevant) {
    const date = progress.projectedCompletionDate;
    events.push({ id: 'residenceComplete', kind: 'residenceComplete', date });
  }
  if (permit.lastSafeReturnDate) {
    events.push({ id: 'lastSafeReturn', kind: 'lastSafeReturn', date: permit.lastSafeReturnDate });
  }
  return events;
}

function listTripEvents({ profile, today }: Eligibility): UpcomingEvent[] {
  return profile.trips.flatMap((trip) =>
    trip.endDate && trip.endDate >= today
      ? [{ id: `tripEnd:${trip.id}`, kind: 'tripEnd', date: trip.endDate, trip }]
      : [],
  );
}

function listPermitEvents(eligibility: Eligibility): UpcomingEvent[] {
  const { renewal } = eligibility.permit;
  if (!renewal || renewal.state === 'renewalFiled') return [];
  const { permit, endDate, window } = renewal;
  const endEvent: UpcomingEvent = { id: 'permitEnd', kind: 'permitEnd', date: endDate, permit };
  if (!window) return [endEvent];
  return [
    { id: 'renewalWindowOpening', kind: 'renewalWindowOpening', date: window.openingDate, permit },
    { id: 'renewalDeadline', kind: 'renewalDeadline', date: window.deadline, permit },
    endEvent,
  ];
}

function listDocumentEvents({ profile }: Eligibility): UpcomingEvent[] {
  return profile.documents.flatMap((document) => {
    const date = document.expiresOn;
    return date
      ? [{ id: `documentExpiry:${document.id}`, kind: 'documentExpiry', date, document }]
      : [];
  });
}

function listReplyEvents({ profile }: Eligibility): UpcomingEvent[] {
  return listUnansweredLetters(profile.letters).map((letter) => ({
    id: `replyDeadline:${letter.id}`,
    kind: 'replyDeadline',
    date: letter.replyDeadline,
    letter,
  }));
}

/** Every event from today on, and overdue replies, by date. Each `id` is unique for the person. */
export function listPendingEvents(eligibility: Eligibility): UpcomingEvent[] {
  // A citizen has no permit to renew and no residence to keep.
  if (eligibility.profile.person.decisionOutcome === 'approved')
    return listReplyEvents(eligibility);

  const futureEvents = [
    ...listResidenceEvents(eligibility),
    ...listPermitEvents(eligibility),
    ...listDocumentEvents(eligibility),
    ...listTripEvents(eligibility),
  ].filter((event) => event.date >= eligibility.today);
  return [...listReplyEvents(eligibility), ...futureEvents].sort((first, second) =>
    compareDates(first.date, second.date),
  );
}

/** The pending events of the next 90 days. A document appears from 30 days before its expiry. */
export function listUpcomingEvents(eligibility: Eligibility): UpcomingEvent[] {
  const lastDate = addDays(eligibility.today, UPCOMING_DAYS);
  const lastDocumentDate = addDays(eligibility.today, EXPIRY_NOTICE_DAYS);
  return listPendingEvents(eligibility).filter(
    (event) => event.date <= (event.kind === 'documentExpiry' ? lastDocumentDate : lastDate),
  );
}
