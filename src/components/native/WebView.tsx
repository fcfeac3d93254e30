export interface WebViewProps {
  uri: string;
}

export function WebView(_props: WebViewProps) {
  return null;
}
