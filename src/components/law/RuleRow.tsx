import { StyleSheet } from 'react-native';
import { formatArticle, getArticleUrl, type LawArticle } from '../../utils/law/lawArticles';
import { spacing } from '../../utils/theme/metrics';
import { MutedText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useOpenLink } from './useOpenLink';

interface RuleRowProps {
  title: string;
  body: string;
  article: LawArticle;
}

/** A row of a `RowGroup` that states one rule and opens its article on Fedlex. */
export function RuleRow({ title, body, article }: RuleRowProps) {
  const openLink = useOpenLink();
  return (
    <Touchable role="link" onPress={() => openLink(getArticleUrl(article))} style={styles.row}>
      <Text preset="bodyMedium">{title}</Text>
      <MutedText>{body}</MutedText>
      <Text preset="secondaryStrong" color="accent">
        {formatArticle(article)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: 14 } });
