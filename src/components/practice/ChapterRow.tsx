import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateMastery, getMasteryPercent } from '../../utils/practice/mastery';
import type { Chapter } from '../../utils/practice/question';
import { loadQuestionBank } from '../../utils/practice/questionBank';
import { spacing } from '../../utils/theme/metrics';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { MutedText, Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import { CHAPTER_APPEARANCE } from './chapterAppearance';
import { useProgress } from './useProgress';

export function ChapterRow({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation();
  const mastery = calculateMastery(loadQuestionBank().questionsByChapter[chapter], useProgress());
  return (
    <Row gap="md" style={styles.row}>
      <IconTile {...CHAPTER_APPEARANCE[chapter]} />
      <Column fill gap="sm">
        <Row gap="xs" align="baseline" wrap>
          <Text preset="bodyMedium">{t(`practice.chapters.${chapter}.en`)}</Text>
          <MutedText>{t(`practice.chapters.${chapter}.de`)}</MutedText>
          <Text preset="secondaryStrong" style={styles.percent}>
            {t('practice.percent', { percent: getMasteryPercent(mastery) })}
          </Text>
        </Row>
        <ProgressBar
          label={t('practice.chapter.mastered')}
          fraction={mastery.fraction}
          color="text"
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  percent: { marginLeft: 'auto' },
});
