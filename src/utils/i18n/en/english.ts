import { cantons } from './cantons';
import { common, law, recovery, status, tabs, time } from './common';
import { dashboard, nextStep, upcoming } from './dashboard';
import { onboarding, welcome } from './onboarding';
import { people } from './people';
import { permits } from './permits';
import { outlook, residence } from './residence';
import { trips } from './trips';
import { validation } from './validation';

export const english = {
  cantons,
  common,
  dashboard,
  law,
  nextStep,
  onboarding,
  outlook,
  people,
  permits,
  recovery,
  residence,
  status,
  tabs,
  time,
  trips,
  upcoming,
  validation,
  welcome,
};
