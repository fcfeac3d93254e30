import { useTranslation } from 'react-i18next';
import { isStepAnswered, SKIPPED_ANSWERS } from '../../utils/onboarding/onboardingDraft';
import type { PersonAnswers } from '../../utils/people/person';
import { updatePerson } from '../../utils/store/personActions';
import type { ScreenProps } from '../navigation/routes';
import { PersonScreenHeader } from '../people/PersonScreenHeader';
import { useCurrentPerson } from '../people/useCurrentPerson';
import { useFormExit } from '../ui/form/useFormExit';
import { TextButton } from '../ui/TextButton';
import { ANSWER_QUESTIONS } from './answerQuestions';
import { QuestionFrameContext } from './QuestionLayout';

export function EditAnswerScreen({ route }: ScreenProps<'EditAnswer'>) {
  const { t } = useTranslation();
  const person = useCurrentPerson();
  const formExit = useFormExit();
  const { step } = route.params;
  const AnswerQuestion = ANSWER_QUESTIONS[step];

  function saveAnswers(changes: Partial<PersonAnswers>) {
    return formExit.saveAndClose((runtime) => updatePerson(runtime, person.id, changes));
  }

  const header = <PersonScreenHeader title={t('people.answersTitle')} exit="close" />;
  const extraContent = isStepAnswered(person, step) && (
    <TextButton
      label={t('onboarding.removeAnswer')}
      align="center"
      onPress={() => saveAnswers(SKIPPED_ANSWERS[step])}
    />
  );
  return (
    <QuestionFrameContext value={{ header, extraContent, formExit, submitLabel: t('common.save') }}>
      <AnswerQuestion answers={person} onAnswer={saveAnswers} />
    </QuestionFrameContext>
  );
}
