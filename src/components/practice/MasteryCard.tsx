import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/i18n/formatNumber';
import { getMasteryPercent, type Mastery } from '../../utils/practice/mastery';
import type { Chapter } from '../../utils/practice/question';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { IconTile } from '../ui/Tile';
import { ValueRow } from '../ui/ValueRow';
import { CHAPTER_APPEARANCE } from './chapterAppearance';

export function MasteryCard({ chapter, mastery }: { chapter: Chapter; mastery: Mastery }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between">
        <Figure
          preset="figure"
          value={t('practice.percent', { percent: getMasteryPercent(mastery) })}
          unit={t('practice.chapter.mastered')}
        />
        <IconTile {...CHAPTER_APPEARANCE[chapter]} />
      </Row>
      <ProgressBar
        label={t(`practice.chapters.${chapter}.en`)}
        fraction={mastery.fraction}
        color={mastery.fraction === 1 ? 'success' : 'accent'}
      />
      <Column gap="sm">
        <ValueRow label={t('practice.chapter.right')} value={formatNumber(mastery.masteredCount)} />
        <ValueRow label={t('practice.chapter.wrong')} value={formatNumber(mastery.wrongCount)} />
        <ValueRow label={t('practice.chapter.unseen')} value={formatNumber(mastery.unseenCount)} />
      </Column>
    </Card>
  );
}
