export interface PdfViewProps {
  uri: string;
}

export function PdfView(_props: PdfViewProps) {
  return null;
}
