import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../dev/scenarios/residenceScenarios';
import { getAlert, tapAlert, waitForAlertSync } from '../alertActions';
import { changeAppState } from '../appState';
import { renderApp } from '../renderApp';
import { enterDate, enterText, openTab, pressButton, setSwitch } from '../userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: residenceScenarios.complete }));
});

describe('check 7: a letter with a reply deadline in 10 days', () => {
  beforeEach(async () => {
    await pressButton('I have filed');
    await enterDate('Filed on', '2026-12-01');
    await pressButton('Save');
    await pressButton('Log a letter');
    await enterText('Summary', 'Tax certificate requested');
    await enterDate('Reply by', '2027-01-19');
    await pressButton('Save letter');
    await waitForAlertSync();
  });

  test('Upcoming lists it', () => {
    expect(screen.getByRole('button', { name: 'Reply deadline' })).toHaveTextContent(
      /in\s10\sdays/,
    );
  });

  test('alerts are scheduled ahead of time and on the day', () => {
    expect(services.notifier.listAlerts().map((alert) => alert.triggerAt)).toEqual([
      new Date('2027-01-12T09:00'),
      new Date('2027-01-16T09:00'),
      new Date('2027-01-18T09:00'),
      new Date('2027-01-19T09:00'),
    ]);
  });

  test('tapping an alert opens Filing & Letters', async () => {
    await tapAlert(services, getAlert(services, 'Reply deadline today'));
    expect(screen.getByRole('heading', { name: 'Filing & Letters' })).toBeOnTheScreen();
  });

  test('no decision date appears', async () => {
    await pressButton('Filing & Letters');
    expect(
      screen.queryByText(/expected|estimate|decision (by|on|in|date)\b/i, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});

describe('check 11: permission for the daily reminder is denied', () => {
  beforeEach(async () => {
    services.notifier.setPermissionAnswer('denied');
    await openTab('You');
    await setSwitch('Today’s five', true);
    await waitForAlertSync();
  });

  test('the toggle shows the Settings hint', () => {
    expect(screen.getByRole('switch', { name: 'Today’s five' })).toHaveTextContent(
      /Allow in Settings/,
    );
    expect(services.logError).not.toHaveBeenCalled();
  });

  test('Settings can be opened', async () => {
    await pressButton('Open Settings');
    expect(services.openSettings).toHaveBeenCalled();
  });

  test('permission granted in Settings takes effect on return to the app', async () => {
    services.notifier.setPermission('granted');
    await changeAppState('active');
    expect(screen.queryByText('Allow in Settings')).toBeNull();
    expect(services.notifier.listAlerts()).toHaveLength(15);
  });
});
