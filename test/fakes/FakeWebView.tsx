import { Text } from 'react-native';

/** Shows its address. Tests fire `progress`, `urlChange` and `error` on it. */
export function FakeWebView({ initialUrl }) {
  return <Text aria-label="Web page">{initialUrl}</Text>;
}
