import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import type { AttachmentSource } from '../../utils/documents/pickAttachment';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import type { AttachmentPicker } from './useAttachmentPicker';

const SOURCE_ICONS = { camera: Camera, photos: Images, file: Paperclip };

interface SourceButtonsProps {
  sources: AttachmentSource[];
  picker: AttachmentPicker;
}

export function SourceButtons({ sources, picker }: SourceButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {sources.map((source) => (
        <Button
          key={source}
          isCompact
          variant="surface"
          icon={SOURCE_ICONS[source]}
          label={t(`documents.sources.${source}`)}
          isBusy={picker.busySource === source}
          onPress={() => picker.openPicker(source)}
        />
      ))}
    </Row>
  );
}
