import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  align?: 'center' | 'right';
}

export function TextButton({ label, onPress, align }: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <Text preset="secondaryStrong" color="accent" align={align}>
        {label}
      </Text>
    </Touchable>
  );
}
