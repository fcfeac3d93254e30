import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { MutedText, Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A compact line of a card: a muted label and its value. */
export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <Row justify="space-between" wrap accessible style={styles.row}>
      <MutedText>{label}</MutedText>
      <Text preset="secondaryStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, value: { marginLeft: 'auto' } });
