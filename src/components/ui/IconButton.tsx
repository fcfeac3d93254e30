import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../utils/theme/colors';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** `label` is read by screen readers. */
export function IconButton({ label, onPress, icon, size = 24, color }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
