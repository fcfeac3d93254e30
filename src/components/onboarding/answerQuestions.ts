import type { ComponentType } from 'react';
import type { AnswerStep } from '../../utils/onboarding/onboardingDraft';
import type { AnswerQuestionProps } from './QuestionLayout';
import { ArrivalQuestion } from './questions/ArrivalQuestion';
import { BirthDateQuestion } from './questions/BirthDateQuestion';
import { CantonQuestion } from './questions/CantonQuestion';
import { FilingQuestion } from './questions/FilingQuestion';
import { MaritalStatusQuestion } from './questions/MaritalStatusQuestion';
import { NameQuestion } from './questions/NameQuestion';
import { SwissSpouseQuestion } from './questions/SwissSpouseQuestion';

export const ANSWER_QUESTIONS: Record<AnswerStep, ComponentType<AnswerQuestionProps>> = {
  name: NameQuestion,
  arrival: ArrivalQuestion,
  birthDate: BirthDateQuestion,
  canton: CantonQuestion,
  maritalStatus: MaritalStatusQuestion,
  swissSpouse: SwissSpouseQuestion,
  filing: FilingQuestion,
};
