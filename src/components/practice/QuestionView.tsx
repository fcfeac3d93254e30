import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTopic } from '../../utils/practice/formatTopic';
import { getCorrectOption, type AnswerOption, type Question } from '../../utils/practice/question';
import { shuffleOptions } from '../../utils/practice/shuffleOptions';
import { updateViewPreferences } from '../../utils/store/viewPreferences';
import { spacing } from '../../utils/theme/metrics';
import { useAppStore, useRuntime } from '../runtime/useRuntime';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { CHAPTER_APPEARANCE } from './chapterAppearance';
import { OptionCard, type OptionMark } from './OptionCard';
import { QuestionPrompt } from './QuestionPrompt';
import type { Feedback } from './usePracticeSession';

function TranslationToggle() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isVisible = useAppStore((state) => state.isTranslationVisible);
  return (
    <TextButton
      align="center"
      label={t(`practice.question.${isVisible ? 'hideTranslation' : 'showTranslation'}`)}
      onPress={() => updateViewPreferences(runtime, { isTranslationVisible: !isVisible })}
    />
  );
}

function getOptionMark(option: AnswerOption, feedback: Feedback): OptionMark | undefined {
  if (option === getCorrectOption(feedback.question)) return 'correct';
  return option === feedback.chosenOption ? 'wrong' : undefined;
}

interface QuestionViewProps {
  question: Question;
  feedback: Feedback | null;
  onChoose: (option: AnswerOption) => void;
}

/** Shuffles the options once, on mount. */
export function QuestionView({ question, feedback, onChoose }: QuestionViewProps) {
  const [options] = useState(() => shuffleOptions(question.options, Math.random));
  return (
    <Column gap="lg" style={styles.question}>
      <Column gap="md" style={styles.prompt}>
        <Row>
          <Chip
            icon={CHAPTER_APPEARANCE[question.chapter].icon}
            label={formatTopic(question)}
            tone="muted"
          />
        </Row>
        <QuestionPrompt question={question} />
      </Column>
      <Column gap="sm">
        {options.map((option) =>
          feedback ? (
            <OptionCard key={option.de} option={option} mark={getOptionMark(option, feedback)} />
          ) : (
            <OptionCard key={option.de} option={option} onPress={() => onChoose(option)} />
          ),
        )}
        {!feedback && <TranslationToggle />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  prompt: { paddingHorizontal: spacing.xs },
});
