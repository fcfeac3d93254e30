import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatLastUpdate } from '../../utils/news/newsText';
import { spacing } from '../../utils/theme/metrics';
import { useAppStore, useToday } from '../runtime/useRuntime';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { MutedText, Text } from '../ui/Text';

export function NewsListHeader() {
  const { t } = useTranslation();
  const today = useToday();
  const status = useAppStore((state) => state.newsStatus);
  const updatedAt = useAppStore((state) => state.newsUpdatedAt);
  const hasNotice = status === 'offline' || status === 'failed' || status === 'partial';
  return (
    <Column gap="md">
      <Column gap="xs" style={styles.text}>
        <Text preset="subtitle" role="heading">
          {t('news.outletName')}
        </Text>
        <Text preset="secondaryStrong" color="textMuted" aria-live="polite">
          {updatedAt && status !== 'loading'
            ? formatLastUpdate(updatedAt, today)
            : t('news.loading')}
        </Text>
        <MutedText>{t('news.paywallNote')}</MutedText>
      </Column>
      {hasNotice && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t(`news.notices.${status}.title`)}
          body={t(`news.notices.${status}.body`)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.xs } });
