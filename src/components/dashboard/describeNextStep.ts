import type { NextStep } from '../../utils/eligibility/findNextStep';
import { t } from '../../utils/i18n/i18n';
import type { PermitRenewal, RenewalWindow } from '../../utils/permits/permitRenewal';
import type { Destination } from '../navigation/routes';

interface StepText {
  title: string;
  body: string;
}

function describeExpiredPermit({ permit, endDate }: PermitRenewal): StepText {
  if (permit.type === 'C') {
    return {
      title: t('nextStep.renewPermit.cardTitle'),
      body: t('nextStep.permitExpired.cardBody', { date: endDate }),
    };
  }
  return { title: t('nextStep.permitExpired.title'), body: t('nextStep.permitExpired.body') };
}

function describeRenewal(
  { permit, state }: PermitRenewal,
  { openingDate, deadline }: RenewalWindow,
): StepText {
  const title = t(
    permit.type === 'C' ? 'nextStep.renewPermit.cardTitle' : 'nextStep.renewPermit.title',
  );
  if (state === 'windowOpen' || state === 'deadlinePassed') {
    return { title, body: t(`nextStep.renewPermit.${state}`, { deadline }) };
  }
  return { title, body: t('nextStep.renewPermit.beforeWindow', { openingDate, deadline }) };
}

/** Null for a step that is not about residence. */
export function describeNextStep(step: NextStep): StepText | null {
  switch (step.kind) {
    case 'returnInTime':
      return {
        title: t('nextStep.returnInTime.title', { date: step.date }),
        body: t('nextStep.returnInTime.body'),
      };
    case 'permitExpired':
      return describeExpiredPermit(step.renewal);
    case 'renewPermit':
      return describeRenewal(step.renewal, step.window);
    case 'fillGaps':
      return {
        title: t('nextStep.fillGaps.title'),
        body: t('nextStep.fillGaps.body', { count: step.assumedDays }),
      };
    case 'confirmPermit':
    case 'addArrival':
    case 'addPermit':
    case 'addWeddingDate':
    case 'requestCPermit':
    case 'addTrips':
    case 'confirmYears':
      return { title: t(`nextStep.${step.kind}.title`), body: t(`nextStep.${step.kind}.body`) };
    default:
      return null;
  }
}

export function getStepDestination(step: NextStep): Destination {
  switch (step.kind) {
    case 'returnInTime':
    case 'addTrips':
      return { name: 'Trips' };
    case 'addArrival':
      return { name: 'EditAnswer', params: { step: 'arrival' } };
    case 'addWeddingDate':
      return { name: 'EditAnswer', params: { step: 'swissSpouse' } };
    case 'addPermit':
      return { name: 'PermitForm' };
    case 'confirmYears':
      return { name: 'Residence' };
    default:
      return { name: 'Permits' };
  }
}
