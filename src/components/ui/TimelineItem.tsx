import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing } from '../../utils/theme/metrics';
import { Column, Row } from './Layout';
import { useColors } from './useColors';

interface TimelineItemProps {
  marker: ReactNode;
  isLast?: boolean;
  children: ReactNode;
}

/** One entry of a vertical timeline, joined to the next by a dotted line. */
export function TimelineItem({ marker, isLast, children }: TimelineItemProps) {
  const colors = useColors();
  return (
    <Row align="stretch">
      <View style={styles.gutter}>
        {marker}
        {!isLast && (
          <View aria-hidden style={styles.connector}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Line
                x1={2}
                y1={2}
                x2={2}
                y2="100%"
                stroke={colors.textMuted}
                strokeOpacity={0.6}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeDasharray="0.1 6"
              />
            </Svg>
          </View>
        )}
      </View>
      <Column fill gap="md" style={!isLast && styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  gutter: { alignItems: 'center' },
  connector: { flex: 1, width: 4, marginVertical: spacing.xs },
  content: { paddingBottom: spacing.lg },
});
