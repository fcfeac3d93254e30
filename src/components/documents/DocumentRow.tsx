import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { describeExpiry } from '../../utils/documents/describeExpiry';
import { PDF_MIME_TYPE } from '../../utils/documents/documentTypes';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { useToday } from '../runtime/useRuntime';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

const EXPIRY_STYLES = {
  valid: { tone: 'info', color: 'textMuted' },
  expiring: { tone: 'warning', color: 'warning' },
  expired: { tone: 'accent', color: 'accent' },
} as const;

interface DocumentRowProps {
  document: EvidenceDocument;
  onPress?: () => void;
}

export function DocumentRow({ document, onPress }: DocumentRowProps) {
  const { status, text } = describeExpiry(document, useToday());
  const { tone, color } = EXPIRY_STYLES[status];
  const icon = document.mimeType === PDF_MIME_TYPE ? FileText : ImageIcon;
  return (
    <ListRow
      title={document.fileName}
      subtitle={text}
      subtitleColor={color}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
