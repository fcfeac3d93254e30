import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Guide } from '../../utils/guides/guides';
import { spacing } from '../../utils/theme/metrics';
import { Card, DividedRows } from '../ui/Card';
import { Column } from '../ui/Layout';
import { MutedText, Text } from '../ui/Text';
import { GuideIllustration } from './GuideIllustration';

export function GuideIntroduction({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="md" style={styles.heading}>
        <GuideIllustration guideId={guide.id} />
        <Text preset="title" role="heading">
          {guide.title}
        </Text>
        <MutedText>
          {t('guides.details', { minutes: guide.readingMinutes, date: guide.checkedOn })}
        </MutedText>
      </Column>
      <Card>
        <Text preset="secondaryStrong" color="accent" role="heading">
          {t('guides.summary')}
        </Text>
        <DividedRows>
          {guide.summaryLines.map((line) => (
            <Text key={line} preset="bodyMedium">
              {line}
            </Text>
          ))}
        </DividedRows>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ heading: { padding: spacing.xs } });
