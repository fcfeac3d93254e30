import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { TONES } from '../../utils/theme/colors';
import { radius } from '../../utils/theme/metrics';
import { useAppStore } from '../runtime/useRuntime';
import { Icon } from '../ui/Icon';
import { TILE_SIZE } from '../ui/Tile';
import { useColors } from '../ui/useColors';

/** Blue for the first person and green for the second. */
export function PersonAvatar({ personId, size = TILE_SIZE }: { personId: string; size?: number }) {
  const colors = useColors();
  const isFirstPerson = useAppStore((state) => state.people[0]?.id === personId);
  const { foreground, background } = TONES[isFirstPerson ? 'info' : 'success'];
  return (
    <View
      style={{ padding: size / 4, borderRadius: radius.pill, backgroundColor: colors[background] }}
    >
      <Icon icon={UserRound} size={size / 2} color={foreground} />
    </View>
  );
}
