import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../utils/practice/question';
import { spacing } from '../../utils/theme/metrics';
import { useOpenLink } from '../law/useOpenLink';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function Explanation({ question }: { question: Question }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { title, url } = question.source;
  return (
    <View>
      <Text preset="secondary">{question.explanation}</Text>
      <Touchable
        role="link"
        aria-label={t('practice.feedback.source', { title })}
        onPress={() => openLink(url)}
        style={styles.link}
      >
        <Row gap="xs">
          <Text preset="secondaryStrong" color="accent">
            {title}
          </Text>
          <Icon icon={ArrowUpRight} size={16} color="accent" />
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: spacing.sm } });
