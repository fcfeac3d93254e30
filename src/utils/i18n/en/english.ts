import { about } from './about';
import { alerts } from './alerts';
import { browser } from './browser';
import { cantonalRules } from './cantonalRules';
import { cantons } from './cantons';
import { common, law, recovery, status, tabs, time } from './common';
import { dashboard, nextStep, upcoming } from './dashboard';
import { dataExport } from './dataExport';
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
import { statement } from './statement';
import { trips } from './trips';
import { tripTransfer } from './tripTransfer';
import { validation } from './validation';
import { widgets } from './widgets';

export const english = {
  about,
  alerts,
  browser,
  cantonalRules,
  cantons,
  common,
  dashboard,
  dataExport,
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
  statement,
  status,
  tabs,
  time,
  trips,
  tripTransfer,
  upcoming,
  validation,
  welcome,
  widgets,
};
