import type { LucideIcon } from 'lucide-react-native';
import Landmark from 'lucide-react-native/icons/landmark';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Chapter } from '../../utils/practice/question';
import type { Tone } from '../../utils/theme/colors';

export const CHAPTER_APPEARANCE: Record<Chapter, { icon: LucideIcon; tone: Tone }> = {
  geography: { icon: MountainSnow, tone: 'success' },
  history: { icon: ScrollText, tone: 'warning' },
  politics: { icon: Landmark, tone: 'accent' },
  society: { icon: UsersRound, tone: 'info' },
};
