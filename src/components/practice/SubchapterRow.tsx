import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Mastery } from '../../utils/practice/mastery';
import type { Subchapter } from '../../utils/practice/question';
import { spacing } from '../../utils/theme/metrics';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { MutedText, Text } from '../ui/Text';

export function SubchapterRow({
  subchapter,
  mastery,
}: {
  subchapter: Subchapter;
  mastery: Mastery;
}) {
  const { t } = useTranslation();
  const name = t(`practice.subchapters.${subchapter}`);
  return (
    <Column gap="sm" accessible style={styles.row}>
      <Row justify="space-between" align="baseline">
        <Text preset="bodyMedium">{name}</Text>
        <MutedText style={styles.count}>
          {t('practice.countOfTotal', {
            value: mastery.masteredCount,
            total: mastery.questionCount,
          })}
        </MutedText>
      </Row>
      <ProgressBar
        label={t('practice.chapter.mastered')}
        fraction={mastery.fraction}
        color={mastery.fraction === 1 ? 'success' : 'text'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  count: { flexShrink: 0 },
});
