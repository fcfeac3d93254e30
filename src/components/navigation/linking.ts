import type { LinkingOptions } from '@react-navigation/native';
import { REQUIREMENT_KINDS } from '../../utils/requirements/requirement';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['passweg://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Eligibility: 'path',
          Practice: 'practice',
          Guides: 'guides',
          Settings: 'you',
        },
      },
      Person: 'answers',
      Residence: 'residence',
      Permits: 'permits',
      RouteComparison: 'route',
      Requirement: `requirements/:kind(${REQUIREMENT_KINDS.join('|')})`,
      Filing: 'filing',
      Passport: 'passport',
      Mistakes: 'mistakes',
      News: 'news',
      Privacy: 'privacy',
      About: 'about',
      Widgets: 'widgets',
      Trips: 'trips',
    },
  },
};
