import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EMPTY_DRAFT,
  listOnboardingSteps,
  skipOnboardingStep,
  type OnboardingDraft,
  type OnboardingStep,
} from '../../utils/onboarding/onboardingDraft';
import { addPerson } from '../../utils/store/personActions';
import type { ScreenProps } from '../navigation/routes';
import { useAppStore } from '../runtime/useRuntime';
import { useConfirmDiscard } from '../ui/form/useDiscardGuard';
import { useFormExit } from '../ui/form/useFormExit';
import { useHardwareBack } from '../ui/useHardwareBack';
import { ANSWER_QUESTIONS } from './answerQuestions';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OnboardingHeader } from './OnboardingHeader';
import { QuestionFrameContext, type DraftQuestionProps } from './QuestionLayout';
import { EarlierPermitsQuestion } from './questions/EarlierPermitsQuestion';
import { LongAbsencesQuestion } from './questions/LongAbsencesQuestion';
import { PermitQuestion } from './questions/PermitQuestion';

function Question({ step, draft, onAnswer }: DraftQuestionProps & { step: OnboardingStep }) {
  if (step === 'permit') return <PermitQuestion draft={draft} onAnswer={onAnswer} />;
  if (step === 'earlierPermits')
    return <EarlierPermitsQuestion draft={draft} onAnswer={onAnswer} />;
  if (step === 'longAbsences') return <LongAbsencesQuestion draft={draft} onAnswer={onAnswer} />;
  const AnswerQuestion = ANSWER_QUESTIONS[step];
  return (
    <AnswerQuestion
      answers={draft.answers}
      onAnswer={(changes) => onAnswer({ answers: { ...draft.answers, ...changes } })}
    />
  );
}

/** Asks the setup questions, one a screen, for the first person or for a second adult. */
export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { saveAndClose } = useFormExit();
  const confirmDiscard = useConfirmDiscard();
  const isSecondAdult = useAppStore((state) => state.people.length > 0);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [step, setStep] = useState<OnboardingStep>('name');
  const steps = listOnboardingSteps(draft);
  const stepIndex = steps.indexOf(step);

  async function goForward(nextDraft: OnboardingDraft) {
    setDraft(nextDraft);
    const nextStep = listOnboardingSteps(nextDraft)[stepIndex + 1];
    if (nextStep) setStep(nextStep);
    else await saveAndClose((runtime) => addPerson(runtime, nextDraft), { close: openDashboard });
  }

  function openDashboard() {
    // For the first person, the navigator replaces Welcome with the tabs by itself.
    if (isSecondAdult) navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  function goBack() {
    const previousStep = steps[stepIndex - 1];
    if (previousStep) setStep(previousStep);
    else if (draft === EMPTY_DRAFT) navigation.goBack();
    else confirmDiscard(navigation.goBack);
  }

  useHardwareBack(goBack);

  const header = (
    <OnboardingHeader
      stepNumber={stepIndex + 1}
      stepCount={steps.length}
      personName={
        isSecondAdult && step !== 'name' ? (draft.answers.name ?? t('people.partner')) : undefined
      }
      onBack={goBack}
      onSkip={() => goForward(skipOnboardingStep(draft, step))}
    />
  );
  const submitLabel = t(step === steps.at(-1) ? 'onboarding.finish' : 'common.continue');
  return (
    <QuestionFrameContext value={{ header, submitLabel, isAddingSecondAdult: isSecondAdult }}>
      <DoubleTapGuard key={step}>
        <Question
          step={step}
          draft={draft}
          onAnswer={(changes) => goForward({ ...draft, ...changes })}
        />
      </DoubleTapGuard>
    </QuestionFrameContext>
  );
}
