import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../utils/theme/colors';
import { spacing } from '../../utils/theme/metrics';
import { Column, Row } from './Layout';
import { MutedText, Text } from './Text';
import { IconTile } from './Tile';

interface ParagraphRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
}

/** A row of a `RowGroup` with a paragraph of text, and its icon beside the first line. */
export function ParagraphRow({ icon, tone, title, body }: ParagraphRowProps) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xs" accessible>
        <Text preset="bodyMedium">{title}</Text>
        <MutedText>{body}</MutedText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
