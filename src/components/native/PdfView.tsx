import PdfRendererView from 'react-native-pdf-renderer';
import { spacing } from '../../utils/theme/metrics';
import { useColors } from '../ui/useColors';

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const colors = useColors();
  return (
    <PdfRendererView
      source={uri}
      distanceBetweenPages={spacing.sm}
      onError={onError}
      style={{ backgroundColor: colors.fill }}
    />
  );
}
