import { addDays, addMonths, type IsoDate } from '../dates/isoDate';
import { findPermitOn, type Permit } from './permit';

// VZAE 59(1) for a B permit, VZAE 63 for a C card.
const WINDOW_MONTHS = 3;
const DEADLINE_DAYS = 14;

const NOTICE_DAYS = 14;

type RenewalState = 'beforeWindow' | 'windowOpen' | 'deadlinePassed' | 'expired' | 'renewalFiled';

export interface RenewalWindow {
  openingDate: IsoDate;
  deadline: IsoDate;
}

export interface PermitRenewal {
  permit: Permit;
  endDate: IsoDate;
  /** Null for permit types other than B and C, whose renewal periods are not modelled. */
  window: RenewalWindow | null;
  state: RenewalState;
  /** The last three months have begun, or begin within 14 days. */
  isDue: boolean;
}

function getRenewalWindow(endDate: IsoDate): RenewalWindow {
  return {
    openingDate: addMonths(endDate, -WINDOW_MONTHS),
    deadline: addDays(endDate, -DEADLINE_DAYS),
  };
}

function getRenewalState(renewal: Omit<PermitRenewal, 'state'>, today: IsoDate): RenewalState {
  if (renewal.permit.isRenewalFiled) return 'renewalFiled';
  if (today > renewal.endDate) return 'expired';
  if (!renewal.window || today < renewal.window.openingDate) return 'beforeWindow';
  return today > renewal.window.deadline ? 'deadlinePassed' : 'windowOpen';
}

/** The countdown of today's permit. Null if it has no end date or an entered permit follows it. */
export function getPermitRenewal(permits: readonly Permit[], today: IsoDate): PermitRenewal | null {
  const permit = findPermitOn(permits, today);
  if (!permit?.endDate) return null;
  const { endDate } = permit;
  if (findPermitOn(permits, addDays(endDate, 1)) !== permit) return null;

  const hasWindow = permit.type === 'B' || permit.type === 'C';
  const window = getRenewalWindow(endDate);
  const isDue = window.openingDate <= addDays(today, NOTICE_DAYS);
  const renewal = { permit, endDate, isDue, window: hasWindow ? window : null };
  return { ...renewal, state: getRenewalState(renewal, today) };
}
