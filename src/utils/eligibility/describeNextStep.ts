import { countDaysBetween } from '../dates/isoDate';
import { formatReplyCountdown } from '../filing/letterText';
import { t } from '../i18n/i18n';
import type { PermitRenewal, RenewalWindow } from '../permits/permitRenewal';
import { getRequirementTitle } from '../requirements/requirementText';
import type { Eligibility } from './assessEligibility';
import type { NextStep } from './findNextStep';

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

function describeDailyQuestions(remainingCount: number): StepText {
  if (remainingCount === 0) {
    return {
      title: t('nextStep.dailyQuestions.doneTitle'),
      body: t('nextStep.dailyQuestions.doneBody'),
    };
  }
  return {
    title: t('nextStep.dailyQuestions.title'),
    body: t('nextStep.dailyQuestions.body', { count: remainingCount }),
  };
}

export function describeNextStep(
  step: NextStep,
  eligibility: Eligibility,
  remainingDailyCount: number,
): StepText {
  switch (step.kind) {
    case 'replyToLetter':
      return {
        title: formatReplyCountdown(countDaysBetween(eligibility.today, step.letter.replyDeadline)),
        body: t('nextStep.replyToLetter.body', {
          summary: step.letter.summary,
          date: step.letter.replyDeadline,
        }),
      };
    case 'returnInTime':
      return {
        title: t('nextStep.returnInTime.title', { date: step.date }),
        body: t('nextStep.returnInTime.body'),
      };
    case 'permitExpired':
      return describeExpiredPermit(step.renewal);
    case 'renewPermit':
      return describeRenewal(step.renewal, step.window);
    case 'confirmPermit':
      return {
        title: t('nextStep.confirmPermit.title'),
        body: step.lastSafeReturnDate
          ? t('nextStep.confirmPermit.avoidable', { date: step.lastSafeReturnDate })
          : t('nextStep.confirmPermit.body'),
      };
    case 'fillGaps':
      return {
        title: t('nextStep.fillGaps.title'),
        body: t('nextStep.fillGaps.body', { count: step.assumedDays }),
      };
    case 'replaceDocument':
      return { title: t('nextStep.replaceDocument.title'), body: step.document.fileName };
    case 'markRequirement':
    case 'meetRequirement':
      return {
        title: getRequirementTitle(step.requirementKind, eligibility),
        body: t(`nextStep.${step.kind}.body`),
      };
    case 'readyToFile':
      return {
        title: t('eligibility.filing.readyTitle'),
        body: t(`eligibility.filing.readyBody.${eligibility.route}`),
      };
    case 'dailyQuestions':
      return describeDailyQuestions(remainingDailyCount);
    default:
      return { title: t(`nextStep.${step.kind}.title`), body: t(`nextStep.${step.kind}.body`) };
  }
}
