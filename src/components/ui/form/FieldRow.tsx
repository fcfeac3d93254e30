import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';

/** A row of a `RowGroup`: the label, the control, and the field's error below them. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Row justify="space-between" wrap style={styles.row}>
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
