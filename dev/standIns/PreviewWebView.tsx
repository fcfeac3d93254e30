export function PreviewWebView() {
  return null;
}
