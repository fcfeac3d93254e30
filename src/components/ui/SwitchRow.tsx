import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow';
import { useColors } from './useColors';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
