import { cantonalRules } from './cantonalRules';
import { cantons } from './cantons';
import { common, law, recovery, status, tabs, time } from './common';
import { dashboard, nextStep, upcoming } from './dashboard';
import { eligibility, routes } from './eligibility';
import { filing } from './filing';
import { onboarding, welcome } from './onboarding';
import { people } from './people';
import { permits } from './permits';
import { requirementRules, requirements } from './requirements';
import { outlook, residence } from './residence';
import { trips } from './trips';
import { validation } from './validation';

export const english = {
  cantonalRules,
  cantons,
  common,
  dashboard,
  eligibility,
  filing,
  law,
  nextStep,
  onboarding,
  outlook,
  people,
  permits,
  recovery,
  requirementRules,
  requirements,
  residence,
  routes,
  status,
  tabs,
  time,
  trips,
  upcoming,
  validation,
  welcome,
};
