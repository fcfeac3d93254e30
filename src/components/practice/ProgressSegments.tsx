import { StyleSheet, View } from 'react-native';
import { radius } from '../../utils/theme/metrics';
import { Row } from '../ui/Layout';
import { useColors } from '../ui/useColors';

interface ProgressSegmentsProps {
  /** Read by screen readers. */
  label: string;
  filledCount: number;
  segmentCount: number;
  isOnHero?: boolean;
}

export function ProgressSegments({
  label,
  filledCount,
  segmentCount,
  isOnHero,
}: ProgressSegmentsProps) {
  const colors = useColors();
  const filledColor = isOnHero ? colors.onHero : colors.success;
  const emptyColor = isOnHero ? colors.onHeroFaint : colors.border;
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? filledColor : emptyColor },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { width: 20, height: 6, borderRadius: radius.pill } });
