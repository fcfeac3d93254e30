import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate } from '../../utils/dates/isoDate';
import type { AnswerStep } from '../../utils/onboarding/onboardingDraft';
import type { NaturalisationRoute } from '../../utils/people/person';
import type { Chapter } from '../../utils/practice/question';
import type { SessionSource } from '../../utils/practice/session';
import type { RequirementKind } from '../../utils/requirements/requirement';
import type { TripKind } from '../../utils/trips/trip';

export type TabParamList = {
  Dashboard: undefined;
  Eligibility: undefined;
  Practice: undefined;
  Guides: undefined;
  Settings: undefined;
};

/** A screen that belongs to one person shows the current person. */
export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Restore: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  Person: undefined;
  EditAnswer: { step: AnswerStep };
  Residence: { route?: NaturalisationRoute } | undefined;
  Permits: undefined;
  PermitForm: { permitId?: string; startDate?: IsoDate; endDate?: IsoDate } | undefined;
  PermitRenewal: { permitId: string };
  RouteComparison: undefined;
  EarlyCPermit: undefined;
  Requirement: { kind: RequirementKind };
  RequirementNote: { kind: RequirementKind };
  Filing: undefined;
  FilingForm: undefined;
  DecisionForm: undefined;
  LetterForm: { letterId: string } | undefined;
  Trips: undefined;
  TripForm:
    { tripId?: string; startDate?: IsoDate; endDate?: IsoDate; kind?: TripKind } | undefined;
  Document: { documentId: string };
  DocumentForm: { documentId: string; isNew?: boolean };
  Passport: undefined;
  PassportForm: undefined;
  Chapter: { chapter: Chapter };
  Mistakes: undefined;
  PracticeSession: SessionSource;
  Guide: { guideId: string };
  News: undefined;
  Browser: { url: string };
  Privacy: undefined;
  About: undefined;
  Widgets: undefined;
  TripImport: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** A screen of the root stack with its parameters. */
export type Destination = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];
