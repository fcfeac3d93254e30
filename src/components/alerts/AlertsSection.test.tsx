import { fireEvent, screen } from '@testing-library/react-native';
import { getAlert, renderAppWithAlerts, waitForAlertSync } from '../../../test/alertActions';
import { changeAppState } from '../../../test/appState';
import { restartApp } from '../../../test/renderApp';
import { openTab, pressButton, setSwitch } from '../../../test/userActions';

let services;

describe('with permission', () => {
  beforeEach(async () => {
    services = await renderAppWithAlerts();
    await openTab('You');
  });

  async function failOneSync() {
    services.notifier.getScheduledAlerts.mockRejectedValueOnce(new Error('unavailable'));
    await changeAppState('active');
  }

  test('a new reminder time moves the reminder', async () => {
    await pressButton('Practice time: 19:00');
    fireEvent.changeText(screen.getByLabelText('Time picker'), '20:30');
    await waitForAlertSync();
    expect(getAlert(services, 'Me: Today’s five').triggerAt).toEqual(new Date('2027-01-09T20:30'));
  });

  test('a toggle keeps its state after a restart', async () => {
    await setSwitch('News', false);
    await restartApp(services);
    await openTab('You');
    expect(screen.getByRole('switch', { name: 'News' })).not.toBeChecked();
  });

  test('a notifier failure is announced', async () => {
    await failOneSync();
    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t update your alerts/);
  });

  test('a notifier failure keeps the scheduled alerts', async () => {
    const expectedAlerts = services.notifier.listAlerts();
    await failOneSync();
    expect(services.notifier.listAlerts()).toEqual(expectedAlerts);
  });

  test('a successful retry removes the failure notice', async () => {
    await failOneSync();
    await pressButton('Try again');
    expect(screen.queryByText('We couldn’t update your alerts')).toBeNull();
  });
});

describe('with restored settings and no permission yet', () => {
  beforeEach(async () => {
    services = await renderAppWithAlerts('undetermined');
  });

  test('the app says so at start-up', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Your alerts need permission/);
  });

  test('"Allow alerts" schedules them', async () => {
    await openTab('You');
    await pressButton('Allow alerts');
    await waitForAlertSync();
    expect(services.notifier.listAlerts()).not.toEqual([]);
  });
});
