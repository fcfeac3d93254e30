import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { PDF_MIME_TYPE } from '../../utils/documents/documentTypes';
import type { EvidenceDocument } from '../../utils/documents/evidenceDocument';
import { radius, spacing } from '../../utils/theme/metrics';
import { useNativeComponents } from '../native/nativeComponents';
import { MutedText } from '../ui/Text';
import { createThemedStyles, useColors } from '../ui/useColors';
import { DocumentFailure } from './DocumentFailure';
import { ShareButton } from './ShareButton';
import { useTemporaryFile } from './useTemporaryFile';
import { ZoomableImage } from './ZoomableImage';

interface DocumentViewerProps {
  document: EvidenceDocument;
  onRetry: () => void;
}

export function DocumentViewer({ document, onRetry }: DocumentViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { PdfView } = useNativeComponents();
  const file = useTemporaryFile(document.id, document.mimeType);
  const [hasRenderError, setHasRenderError] = useState(false);
  const handleRenderError = () => setHasRenderError(true);

  if (file.status === 'loading') {
    return (
      <View style={[styles.frame, styles.loading]}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
        <MutedText>{t('documents.viewer.loading')}</MutedText>
      </View>
    );
  }
  if (file.status === 'failed') {
    return <DocumentFailure document={document} error={file.error} onRetry={onRetry} />;
  }
  if (hasRenderError) {
    return (
      <>
        <DocumentFailure document={document} onRetry={onRetry} />
        <ShareButton document={document} />
      </>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        {document.mimeType === PDF_MIME_TYPE ? (
          <PdfView uri={file.uri} onError={handleRenderError} />
        ) : (
          <ZoomableImage uri={file.uri} label={document.fileName} onError={handleRenderError} />
        )}
      </View>
      <ShareButton document={document} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.fill },
  loading: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
