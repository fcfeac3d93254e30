import type { ColorName } from '../../utils/theme/colors';
import { Row } from './Layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** A compact line of a card: a muted label and its value. */
export function ValueRow({ label, value, valueColor }: ValueRowProps) {
  return (
    <Row justify="space-between" wrap accessible>
      <Text preset="secondary" color="textMuted">
        {label}
      </Text>
      <Text preset="secondaryStrong" color={valueColor}>
        {value}
      </Text>
    </Row>
  );
}
