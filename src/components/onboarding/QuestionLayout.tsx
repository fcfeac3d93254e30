import type { AnyFormApi } from '@tanstack/react-form';
import { createContext, type ReactNode } from 'react';
import type { OnboardingDraft } from '../../utils/onboarding/onboardingDraft';
import type { PersonAnswers } from '../../utils/people/person';
import { useRequiredContext } from '../runtime/useRequiredContext';
import { Button } from '../ui/Button';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { type FormExit } from '../ui/form/useFormExit';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';

/** The props of a question that onboarding asks and that can be edited later. */
export interface AnswerQuestionProps {
  answers: PersonAnswers;
  onAnswer: (changes: Partial<PersonAnswers>) => void;
}

/** The props of a question about permits or absences, which have their own screens later. */
export interface DraftQuestionProps {
  draft: OnboardingDraft;
  onAnswer: (changes: Partial<OnboardingDraft>) => void;
}

/** What differs between a question in onboarding and the same question under You. */
interface QuestionFrame {
  header: ReactNode;
  submitLabel: string;
  isAddingSecondAdult?: boolean;
  /** Shown below the question's fields. */
  extraContent?: ReactNode;
  /** If given, leaving with unsaved changes asks first. */
  formExit?: FormExit;
}

export const QuestionFrameContext = createContext<QuestionFrame | null>(null);

interface QuestionLayoutProps {
  form: Pick<AnyFormApi, 'store' | 'handleSubmit'>;
  title: string;
  body: string;
  children: ReactNode;
}

export function QuestionLayout({ form, title, body, children }: QuestionLayoutProps) {
  const frame = useRequiredContext(QuestionFrameContext, 'QuestionFrameContext');
  useDiscardGuard(form, frame.formExit);
  return (
    <Screen
      header={frame.header}
      footer={<Button label={frame.submitLabel} onPress={form.handleSubmit} />}
    >
      <Introduction title={title} body={body} />
      {children}
      {frame.extraContent}
    </Screen>
  );
}
