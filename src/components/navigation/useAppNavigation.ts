import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Destination, RootStackParamList } from './routes';

export function useAppNavigation() {
  return useNavigation<NavigationProp<RootStackParamList>>();
}

export function useOpenDestination() {
  const navigation = useNavigation();
  return function openDestination({ name, params }: Destination) {
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  };
}
