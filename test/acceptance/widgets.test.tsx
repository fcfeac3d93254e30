import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../dev/scenarios/residenceScenarios';
import { linking } from '../../src/components/navigation/linking';
import { buildWidgetSnapshot } from '../../src/utils/widgets/buildWidgetSnapshot';
import { changeAppState } from '../appState';
import { createFakeServices } from '../fakes/createFakeServices';
import { answerQuestion } from '../practiceActions';
import { advanceTime, renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';
import { buildWidgetState } from '../widgetBuilders';

const DEBOUNCE_MS = 500;
const scenario = residenceScenarios.counting;

async function waitForPublishedDay(services) {
  await advanceTime(DEBOUNCE_MS);
  return (await services.loadWidgetSnapshot()).days[0];
}

async function openWidgetsScreen(widgetPlatform) {
  await renderApp({ scenario, services: { ...(await createFakeServices()), widgetPlatform } });
  await openTab('You');
  await pressButton(/Add a widget/);
}

test('start-up publishes the figure that the dashboard shows', async () => {
  const { services } = await renderApp({ scenario });
  expect(screen.getByText('2,318')).toBeOnTheScreen();
  expect((await waitForPublishedDay(services)).residence.figure.value).toBe('2,318');
});

test('an answer is published', async () => {
  const { services } = await renderApp({ scenario });
  await openTab('Practice');
  await pressButton('Start');
  await answerQuestion(true);
  expect((await waitForPublishedDay(services)).dailyQuestions.summary).toBe('4 questions left');
});

test('a return to the app publishes a snapshot that starts on the new day', async () => {
  const { services } = await renderApp({ scenario });
  await waitForPublishedDay(services);
  services.setNow(new Date(2027, 0, 20, 12));
  await changeAppState('active');
  expect((await waitForPublishedDay(services)).date).toBe('2027-01-20');
});

test('an app without a person clears the widget data', async () => {
  const services = await createFakeServices();
  await services.saveWidgetSnapshot(buildWidgetSnapshot(buildWidgetState()));
  await renderApp({ services });
  await advanceTime(DEBOUNCE_MS);
  expect(await services.loadWidgetSnapshot()).toBeNull();
});

test('a failure to publish is logged and leaves the app running', async () => {
  const services = await createFakeServices();
  const error = new Error('Storage is full');
  services.saveWidgetSnapshot.mockRejectedValue(error);
  await renderApp({ scenario, services });
  await advanceTime(DEBOUNCE_MS);
  expect(services.logError).toHaveBeenCalledWith(error);
  expect(screen.getByText('2,318')).toBeOnTheScreen();
});

test.each([
  ['residence', 'Residence', {}],
  ['residence', 'Person', { person: { arrivalDate: null } }],
  ['longestAbsence', 'Trips', {}],
  ['dailyQuestions', 'Practice', {}],
  ['news', 'News', {}],
])('the %s widget links to %s', (kind, expectedRoute, overrides) => {
  const { url } = buildWidgetSnapshot(buildWidgetState(overrides)).days[0][kind];
  const state = getStateFromPath(url.replace(linking.prefixes[0], ''), linking.config);
  expect(findFocusedRoute(state).name).toBe(expectedRoute);
});

test('the page under You shows the person’s own figures', async () => {
  await openWidgetsScreen('ios');
  expect(screen.getByLabelText('Residence so far, 2,318 of 3,650 days')).toBeOnTheScreen();
});

test.each([
  ['ios', ['Add to your Home Screen', 'Add to your Lock Screen']],
  ['android', ['Add to your home screen']],
])('the page explains how to add a widget on %s', async (platform, expected) => {
  await openWidgetsScreen(platform);
  expect(screen.getAllByText(/^Add to your/).map(({ props }) => props.children)).toEqual(expected);
});
