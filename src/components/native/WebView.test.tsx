import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const INITIAL_URL = 'https://news.example/story';

function renderWebView() {
  const handlers = { onProgress: jest.fn(), onUrlChange: jest.fn(), onError: jest.fn() };
  render(<WebView initialUrl={INITIAL_URL} {...handlers} />);
  return handlers;
}

test.each([
  ['https://news.example/next', true, true],
  ['http://news.example/next', true, false],
  ['passweg://trips', true, false],
  ['about:blank', true, false],
  ['about:blank', false, true],
])('%s with isTopFrame %s is allowed: %s', (url, isTopFrame, expected) => {
  renderWebView();
  expect(screen.root.props.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expected);
});

test.each([
  ['https://news.example/next', 'https://news.example/next'],
  ['http://news.example/next', INITIAL_URL],
])('a new window for %s leaves the view at %s', (targetUrl, expectedUrl) => {
  renderWebView();
  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });
  expect(screen.root).toHaveProp('source', { uri: expectedUrl });
});

test.each([
  [403, 0],
  [503, 1],
])('status %d reports %d errors', (statusCode, expectedCount) => {
  const { onError } = renderWebView();
  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode } });
  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

test('the view is incognito', () => {
  renderWebView();
  expect(screen.root).toHaveProp('incognito', true);
});

test('on iOS, a page is denied the camera and the microphone', () => {
  renderWebView();
  expect(screen.root).toHaveProp('mediaCapturePermissionGrantType', 'deny');
});
