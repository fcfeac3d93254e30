import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADER_HEIGHT, spacing } from '../../utils/theme/metrics';
import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { MutedText } from './Text';

interface ProgressHeaderProps {
  leading: ReactNode;
  /** Shown above the bar. */
  caption?: string;
  /** Read by screen readers. */
  progressLabel: string;
  fraction: number;
  trailing: ReactNode;
}

/** The header of a sequence of questions: a progress bar between two controls. */
export function ProgressHeader({
  leading,
  caption,
  progressLabel,
  fraction,
  trailing,
}: ProgressHeaderProps) {
  return (
    <Row style={styles.header}>
      {leading}
      <Column fill gap="xs">
        {caption !== undefined && (
          <MutedText preset="captionStrong" align="center" numberOfLines={1}>
            {caption}
          </MutedText>
        )}
        <ProgressBar label={progressLabel} fraction={fraction} />
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
