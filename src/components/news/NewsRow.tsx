import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NewsItem } from '../../utils/news/newsItem';
import { formatByline } from '../../utils/news/newsText';
import { spacing } from '../../utils/theme/metrics';
import { useOpenLink } from '../law/useOpenLink';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { MutedText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function NewsRow({ item, isProminent }: { item: NewsItem; isProminent?: boolean }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Touchable role="link" onPress={() => openLink(item.url)} style={styles.row}>
      <Text preset={isProminent ? 'heading' : 'bodyMedium'} numberOfLines={8}>
        {item.title}
      </Text>
      <Row wrap justify="space-between">
        <MutedText>{formatByline(item)}</MutedText>
        {item.isPaywalled && <Chip icon={Lock} label={t('news.paywalled')} tone="muted" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.lg } });
