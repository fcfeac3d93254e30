import { Row } from './Layout';
import { MutedText, Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
}

/** A compact line of a card: a muted label and its value. */
export function ValueRow({ label, value }: ValueRowProps) {
  return (
    <Row justify="space-between" wrap accessible>
      <MutedText>{label}</MutedText>
      <Text preset="secondaryStrong">{value}</Text>
    </Row>
  );
}
