import { CommonActions, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { REQUIREMENT_KINDS } from '../../utils/requirements/requirement';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['passweg://'],
  // Any app can send a link, and its query would reach the screen as unvalidated parameters.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/\?.*/s, ''), config),
  // Replaces the stack, which an edited form can refuse. A pushed screen would leave the form open
  // below it, where it could save to another person.
  getActionFromState: (state) => CommonActions.reset(state),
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
