import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { AlertTapHandler } from '../alerts/AlertTapHandler';
import { BrowserScreen } from '../browser/BrowserScreen';
import { RestoreScreen } from '../dataExport/RestoreScreen';
import { DocumentFormScreen } from '../documents/DocumentFormScreen';
import { DocumentScreen } from '../documents/DocumentScreen';
import { EarlyCPermitScreen } from '../eligibility/EarlyCPermitScreen';
import { RequirementNoteScreen } from '../eligibility/RequirementNoteScreen';
import { RequirementScreen } from '../eligibility/RequirementScreen';
import { RouteComparisonScreen } from '../eligibility/RouteComparisonScreen';
import { DecisionFormScreen } from '../filing/DecisionFormScreen';
import { FilingFormScreen } from '../filing/FilingFormScreen';
import { FilingScreen } from '../filing/FilingScreen';
import { LetterFormScreen } from '../filing/LetterFormScreen';
import { GuideScreen } from '../guides/GuideScreen';
import { NewsScreen } from '../news/NewsScreen';
import { EditAnswerScreen } from '../onboarding/EditAnswerScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { WelcomeScreen } from '../onboarding/WelcomeScreen';
import { PassportFormScreen } from '../passport/PassportFormScreen';
import { PassportScreen } from '../passport/PassportScreen';
import { PersonScreen } from '../people/PersonScreen';
import { PermitFormScreen } from '../permits/PermitFormScreen';
import { PermitRenewalScreen } from '../permits/PermitRenewalScreen';
import { PermitsScreen } from '../permits/PermitsScreen';
import { ChapterScreen } from '../practice/ChapterScreen';
import { MistakesScreen } from '../practice/MistakesScreen';
import { PracticeSessionScreen } from '../practice/PracticeSessionScreen';
import { ResidenceScreen } from '../residence/ResidenceScreen';
import { useAppStore } from '../runtime/useRuntime';
import { AboutScreen } from '../settings/AboutScreen';
import { PrivacyScreen } from '../settings/PrivacyScreen';
import { TripImportScreen } from '../tripImport/TripImportScreen';
import { TripFormScreen } from '../trips/TripFormScreen';
import { TripsScreen } from '../trips/TripsScreen';
import { useColors } from '../ui/useColors';
import { WidgetsScreen } from '../widgets/WidgetsScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useLinkingOptions } from './useLinkingOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Not `presentation: 'modal'`: on iOS, sheets and toasts would open behind a native modal.
const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;
// From iOS 26 on, a swipe anywhere goes back, which competes with content that pans sideways.
const PANNABLE_CONTENT_OPTIONS = { fullScreenGestureEnabled: false };
// In the web view, the edge swipe goes to the previous page.
const BROWSER_OPTIONS = { gestureEnabled: false };

export function RootNavigator() {
  const { background, surface, text, border, accent } = useColors();
  const hasPerson = useAppStore((state) => state.people.length > 0);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const linkingOptions = useLinkingOptions(navigationRef, hasPerson);
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { background, text, border, card: surface, primary: accent, notification: accent },
    }),
    [background, surface, text, border, accent],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linkingOptions}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasPerson ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Person" component={PersonScreen} />
            <Stack.Screen name="Residence" component={ResidenceScreen} />
            <Stack.Screen name="Permits" component={PermitsScreen} />
            <Stack.Screen name="Trips" component={TripsScreen} />
            <Stack.Screen name="RouteComparison" component={RouteComparisonScreen} />
            <Stack.Screen name="EarlyCPermit" component={EarlyCPermitScreen} />
            <Stack.Screen name="Requirement" component={RequirementScreen} />
            <Stack.Screen name="Filing" component={FilingScreen} />
            <Stack.Screen
              name="Document"
              component={DocumentScreen}
              options={PANNABLE_CONTENT_OPTIONS}
            />
            <Stack.Screen name="Passport" component={PassportScreen} />
            <Stack.Screen name="Chapter" component={ChapterScreen} />
            <Stack.Screen name="Mistakes" component={MistakesScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="News" component={NewsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
              <Stack.Screen name="PermitForm" component={PermitFormScreen} />
              <Stack.Screen name="PermitRenewal" component={PermitRenewalScreen} />
              <Stack.Screen name="TripForm" component={TripFormScreen} />
              <Stack.Screen name="RequirementNote" component={RequirementNoteScreen} />
              <Stack.Screen name="FilingForm" component={FilingFormScreen} />
              <Stack.Screen name="DecisionForm" component={DecisionFormScreen} />
              <Stack.Screen name="LetterForm" component={LetterFormScreen} />
              <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
              <Stack.Screen name="PassportForm" component={PassportFormScreen} />
              <Stack.Screen name="PracticeSession" component={PracticeSessionScreen} />
              <Stack.Screen name="Browser" component={BrowserScreen} options={BROWSER_OPTIONS} />
              <Stack.Screen name="TripImport" component={TripImportScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        {/* Open with and without a person. The key closes them when that changes. */}
        <Stack.Group navigationKey={String(hasPerson)}>
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <AlertTapHandler navigation={navigationRef} />}
    </NavigationContainer>
  );
}
