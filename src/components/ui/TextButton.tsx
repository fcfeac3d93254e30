import type { ColorName } from '../../utils/theme/colors';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  align?: 'center' | 'right';
  role?: 'button' | 'link';
}

export function TextButton({ label, onPress, color = 'accent', align, role }: TextButtonProps) {
  return (
    <Touchable role={role} onPress={() => onPress()}>
      <Text preset="secondaryStrong" color={color} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}
