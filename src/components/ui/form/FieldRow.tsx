import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  /** False makes the label wrap, and keeps the control beside it. */
  wrap?: boolean;
  children: ReactNode;
}

/** A row of a `RowGroup`: the label, the control, and the field's error below them. */
export function FieldRow({ label, wrap = true, children }: FieldRowProps) {
  return (
    <View>
      <Row justify="space-between" wrap={wrap} style={styles.row}>
        <Text preset="bodyMedium" style={styles.label}>
          {label}
        </Text>
        {children}
      </Row>
      <FieldError />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, rowGap: 0 },
  label: { paddingVertical: 6 },
});
