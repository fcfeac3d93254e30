import type { TextPreset } from '../../utils/theme/typography';
import { Row } from './Layout';
import { Text } from './Text';

interface FigureProps {
  value: string;
  unit: string;
  preset?: TextPreset;
  isOnHero?: boolean;
}

/** A large value followed by its unit: "2,318 of 3,650 days". */
export function Figure({ value, unit, preset = 'title', isOnHero }: FigureProps) {
  return (
    <Row align="baseline" wrap accessible style={{ flexShrink: 1 }}>
      <Text preset={preset} color={isOnHero ? 'onHero' : 'text'}>
        {value}
      </Text>
      <Text color={isOnHero ? 'onHero' : 'textMuted'}>{unit}</Text>
    </Row>
  );
}
