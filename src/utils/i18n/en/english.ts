import { about } from './about';
import { browser } from './browser';
import { cantonalRules } from './cantonalRules';
import { cantons } from './cantons';
import { common, law, recovery, status, tabs, time } from './common';
import { dashboard, nextStep, upcoming } from './dashboard';
import { documents } from './documents';
import { eligibility, routes } from './eligibility';
import { filing } from './filing';
import { guides } from './guides';
import { news } from './news';
import { onboarding, welcome } from './onboarding';
import { passport } from './passport';
import { people } from './people';
import { permits } from './permits';
import { practice } from './practice';
import { requirementRules, requirements } from './requirements';
import { outlook, residence } from './residence';
import { trips } from './trips';
import { validation } from './validation';

export const english = {
  about,
  browser,
  cantonalRules,
  cantons,
  common,
  dashboard,
  documents,
  eligibility,
  filing,
  guides,
  law,
  news,
  nextStep,
  onboarding,
  outlook,
  passport,
  people,
  permits,
  practice,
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
