import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['passweg://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Dashboard: '', Settings: 'you' } },
      Person: 'answers',
      Residence: 'residence',
      Permits: 'permits',
      Trips: 'trips',
    },
  },
};
