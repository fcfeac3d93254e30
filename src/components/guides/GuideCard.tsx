import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Guide } from '../../utils/guides/guides';
import { spacing } from '../../utils/theme/metrics';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GuideIllustration } from './GuideIllustration';

export function GuideCard({ guide, onPress }: { guide: Guide; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        <Row gap="lg">
          <GuideIllustration guideId={guide.id} />
          <Column fill gap="xs">
            <Text preset="bodyStrong">{guide.title}</Text>
            <Text preset="caption" color="textMuted">
              {t('guides.details', { minutes: guide.readingMinutes, date: guide.checkedOn })}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.md },
});
