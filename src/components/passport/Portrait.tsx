import ImageOff from 'lucide-react-native/icons/image-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { radius } from '../../utils/theme/metrics';
import { useTemporaryFile, type FileSource } from '../documents/useTemporaryFile';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/useColors';

const ICON_SIZE_RATIO = 0.4;

interface PhotoProps {
  source: FileSource;
  mimeType: string;
  iconSize: number;
}

function Photo({ source, mimeType, iconSize }: PhotoProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'passport.details' });
  const file = useTemporaryFile(source, mimeType);
  if (file.status === 'loading') return null;
  if (file.status === 'failed') {
    return (
      <View accessible role="img" aria-label={t('photoFailed')}>
        <Icon icon={ImageOff} size={iconSize} color="textMuted" />
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label={t('photo')}
      source={{ uri: file.uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PortraitProps {
  source?: FileSource | null;
  mimeType?: string | null;
  size: number;
}

/** Round, so that it cannot be taken for the photo of a passport's data page. */
export function Portrait({ source, mimeType, size }: PortraitProps) {
  const styles = useStyles();
  const iconSize = size * ICON_SIZE_RATIO;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {source && mimeType ? (
        <Photo source={source} mimeType={mimeType} iconSize={iconSize} />
      ) : (
        <Icon icon={UserRound} size={iconSize} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
