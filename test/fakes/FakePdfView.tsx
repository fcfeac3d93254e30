import { View } from 'react-native';

export function FakePdfView(props) {
  return <View aria-label="PDF view" {...props} />;
}
