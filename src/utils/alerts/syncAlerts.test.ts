import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { buildLetter } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { enableAlerts, updateAlertSetting } from '../store/alertActions';
import { deleteLetter, saveLetter } from '../store/letterActions';
import { deletePerson } from '../store/personActions';
import { createRuntime, refreshToday } from '../store/runtime';
import { syncAlerts } from './syncAlerts';

let runtime;
let notifier;
let letter;

beforeEach(async () => {
  runtime = await createRuntime(await createFakeServices());
  ({ notifier } = runtime.services);
  letter = buildLetter({ personId: addSamplePerson(runtime, {}).id });
  saveLetter(runtime, letter);
  await enableAlerts(runtime, 'letters');
  await enableAlerts(runtime, 'news');
  await syncAlerts(runtime);
  jest.clearAllMocks();
});

function setNow(dateTime) {
  runtime.services.setNow(new Date(dateTime));
  refreshToday(runtime);
}

test('unchanged alerts are neither cancelled nor scheduled again on a later day', async () => {
  setNow('2027-01-10T12:00');
  await syncAlerts(runtime);
  expect(notifier.cancelAlert).not.toHaveBeenCalled();
  expect(notifier.scheduleAlert).not.toHaveBeenCalled();
});

test('a run without changes does not update the store', async () => {
  const state = runtime.store.getState();
  await syncAlerts(runtime);
  expect(runtime.store.getState()).toBe(state);
});

test('a changed text replaces the alert', async () => {
  saveLetter(runtime, { ...letter, receivedOn: '2027-01-06' });
  await syncAlerts(runtime);
  expect(notifier.listAlerts()[0].body).toMatch(/Letter of 6\sJan/);
});

test('a changed deadline leaves no alert for the old one', async () => {
  saveLetter(runtime, { ...letter, replyDeadline: '2027-01-10' });
  await syncAlerts(runtime);
  expect(notifier.listAlerts()).toMatchObject([{ triggerAt: new Date('2027-01-10T09:00') }]);
});

test('an alert scheduled at another UTC offset moves to local time', async () => {
  const [alert] = notifier.listAlerts();
  await notifier.scheduleAlert({ ...alert, triggerAt: new Date('2027-01-12T03:00') });
  await syncAlerts(runtime);
  expect(notifier.listAlerts()[0].triggerAt).toEqual(new Date('2027-01-12T09:00'));
});

test('an alert that is due but undelivered is not cancelled', async () => {
  setNow('2027-01-12T09:05');
  await syncAlerts(runtime);
  expect(notifier.cancelAlert).not.toHaveBeenCalled();
});

test('a delivered alert is not scheduled again', async () => {
  setNow('2027-01-12T09:05');
  await notifier.cancelAlert(notifier.listAlerts()[0].id);
  await syncAlerts(runtime);
  expect(notifier.scheduleAlert).not.toHaveBeenCalled();
});

test('deleting a letter cancels its alerts', async () => {
  deleteLetter(runtime, letter.id);
  await syncAlerts(runtime);
  expect(notifier.listAlerts()).toEqual([]);
});

test('concurrent calls schedule each alert once', async () => {
  saveLetter(runtime, { ...letter, id: 'letter-2' });
  await Promise.all([syncAlerts(runtime), syncAlerts(runtime)]);
  expect(notifier.scheduleAlert).toHaveBeenCalledTimes(4);
});

test('one failing alert does not block the others', async () => {
  saveLetter(runtime, { ...letter, id: 'letter-2' });
  notifier.scheduleAlert.mockRejectedValueOnce(new Error('unavailable'));
  await syncAlerts(runtime);
  expect(notifier.listAlerts()).toHaveLength(7);
});

test.each([true, false])('news enabled: %s sets the task’s registration', async (isEnabled) => {
  updateAlertSetting(runtime, 'news', { isEnabled });
  await syncAlerts(runtime);
  expect(runtime.services.setNewsTaskRegistered).toHaveBeenCalledWith(isEnabled);
});

describe('with no person', () => {
  beforeEach(async () => {
    await deletePerson(runtime, letter.personId);
    await syncAlerts(runtime);
  });

  test('every alert is cancelled', () => {
    expect(notifier.listAlerts()).toEqual([]);
  });

  test('delivered alerts are dismissed', () => {
    expect(notifier.dismissDeliveredAlerts).toHaveBeenCalled();
  });

  test('the news task is unregistered', () => {
    expect(runtime.services.setNewsTaskRegistered).toHaveBeenCalledWith(false);
  });
});
