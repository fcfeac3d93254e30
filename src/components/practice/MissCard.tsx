import { StyleSheet } from 'react-native';
import { getCorrectOption, type Question } from '../../utils/practice/question';
import { spacing } from '../../utils/theme/metrics';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { GermanText, TranslationText } from './BilingualText';
import { Explanation } from './Explanation';
import { OptionCard } from './OptionCard';

export function MissCard({ question }: { question: Question }) {
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <GermanText preset="bodyStrong">{question.promptDe}</GermanText>
        <TranslationText>{question.promptEn}</TranslationText>
      </Column>
      <OptionCard option={getCorrectOption(question)} mark="correct" />
      <Explanation question={question} />
    </Card>
  );
}

// The touch target of the source link supplies the rest of the bottom padding.
const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
