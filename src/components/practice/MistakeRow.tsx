import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTopic } from '../../utils/practice/formatTopic';
import {
  CORRECT_ANSWERS_TO_CLEAR,
  getConsecutiveCorrectCount,
} from '../../utils/practice/progress';
import type { Question } from '../../utils/practice/question';
import { spacing } from '../../utils/theme/metrics';
import { Column, Row } from '../ui/Layout';
import { MutedText } from '../ui/Text';
import { GermanText, TranslationText } from './BilingualText';
import { ProgressSegments } from './ProgressSegments';
import { useProgress } from './useProgress';

export function MistakeRow({ question }: { question: Question }) {
  const { t } = useTranslation();
  const correctCount = getConsecutiveCorrectCount(question, useProgress());
  return (
    <Column gap="xs" style={styles.row}>
      <Row justify="space-between">
        <MutedText preset="captionStrong">{formatTopic(question)}</MutedText>
        <ProgressSegments
          label={t('practice.mistakes.progress', {
            value: correctCount,
            total: CORRECT_ANSWERS_TO_CLEAR,
          })}
          filledCount={correctCount}
          segmentCount={CORRECT_ANSWERS_TO_CLEAR}
        />
      </Row>
      <GermanText preset="bodyMedium">{question.promptDe}</GermanText>
      <TranslationText>{question.promptEn}</TranslationText>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
