import type { PdfViewProps } from '../../src/components/native/PdfView';

/** The browser's own PDF viewer. */
export function PreviewPdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
