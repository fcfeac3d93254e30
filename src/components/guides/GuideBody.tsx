import { Fragment } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import MarkdownView, { type RenderRules } from 'react-native-markdown-display';
import { fontFamilies } from '../../utils/theme/fonts';
import { spacing } from '../../utils/theme/metrics';
import { DividedRows, RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { BulletItem, ExampleBlock, NumberedItem } from './GuideBlocks';

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xs },
  heading: { marginTop: spacing.lg },
  prose: { lineHeight: 25 },
  strong: { fontFamily: fontFamilies.semiBold },
  table: { marginHorizontal: -spacing.xs },
  tableRow: { paddingVertical: spacing.md },
  labelCell: { flex: 3 },
  valueCell: { flex: 2, textAlign: 'right' },
});

/** A table has two columns: a label and its value. */
function getCellStyle(columnIndex: number) {
  return columnIndex === 0 ? styles.labelCell : styles.valueCell;
}

const RULES: RenderRules = {
  body: ({ key }, children) => (
    <Column key={key} gap="md" style={styles.body}>
      {children}
    </Column>
  ),
  heading2: ({ key }, children) => (
    <Text key={key} preset="heading" role="heading" style={styles.heading}>
      {children}
    </Text>
  ),
  paragraph: ({ key }, children) => (
    <Text key={key} style={styles.prose}>
      {children}
    </Text>
  ),
  textgroup: ({ key }, children) => <Fragment key={key}>{children}</Fragment>,
  text: ({ content }) => content,
  strong: ({ key }, children) => (
    <NativeText key={key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  blockquote: ({ key }, children) => <ExampleBlock key={key}>{children}</ExampleBlock>,
  bullet_list: ({ key }, items) => (
    <Column key={key} role="list" gap="sm">
      {items.map((item, index) => (
        <BulletItem key={index}>{item}</BulletItem>
      ))}
    </Column>
  ),
  ordered_list: ({ key }, items) => (
    <Column key={key} role="list" gap="lg">
      {items.map((item, index) => (
        <NumberedItem key={index} number={index + 1}>
          {item}
        </NumberedItem>
      ))}
    </Column>
  ),
  list_item: ({ key }, children) => (
    <Text key={key} style={styles.prose}>
      {children}
    </Text>
  ),
  table: ({ key }, children) => (
    <View key={key} style={styles.table}>
      <RowGroup>{children}</RowGroup>
    </View>
  ),
  tbody: ({ key }, children) => <DividedRows key={key}>{children}</DividedRows>,
  tr: ({ key }, children) => (
    <Row key={key} accessible gap="md" style={styles.tableRow}>
      {children}
    </Row>
  ),
  th: ({ key, index }, children) => (
    <Text key={key} preset="captionStrong" color="textMuted" style={getCellStyle(index)}>
      {children}
    </Text>
  ),
  td: ({ key, index }, children) => (
    <Text
      key={key}
      preset={index === 0 ? 'secondary' : 'secondaryStrong'}
      style={getCellStyle(index)}
    >
      {children}
    </Text>
  ),
};

export function GuideBody({ markdown }: { markdown: string }) {
  return <MarkdownView rules={RULES}>{markdown}</MarkdownView>;
}
