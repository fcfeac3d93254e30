import { screen } from '@testing-library/react-native';
import { defineScenario } from '../../../dev/scenarios/scenario';
import { renderApp, restartApp } from '../../../test/renderApp';
import { chooseOption, enterDate, openTab, pressButton } from '../../../test/userActions';

async function openPermits(permits, trips = []) {
  const { services } = await renderApp({
    scenario: defineScenario({ arrivalDate: '2020-01-01', permits, trips }),
  });
  await openTab('You');
  await pressButton('Me');
  await pressButton('Permits');
  return services;
}

describe('a gap before the first permit', () => {
  let services;

  beforeEach(async () => {
    services = await openPermits([['B', '2022-01-01']]);
  });

  test('is named', () => {
    expect(screen.getByText('No permit entered for 1 Jan 2020 – 31 Dec 2021')).toBeOnTheScreen();
  });

  test('"same permit, renewed" extends the permit back to the arrival', async () => {
    await pressButton('Same permit, renewed');
    expect(screen.getByText(/From 1 Jan 2020/)).toBeOnTheScreen();
  });

  test('"another permit" gives its days that permit’s weight', async () => {
    await pressButton('Another permit');
    await pressButton('Permit: Choose');
    await chooseOption('L permit');
    await pressButton('Save permit');
    await restartApp(services);
    expect(screen.getByText('1,834')).toBeOnTheScreen();
  });

  test('"I lived abroad" subtracts its days', async () => {
    await pressButton('I lived abroad');
    await pressButton('Save trip');
    await restartApp(services);
    expect(screen.getByText('1,834')).toBeOnTheScreen();
  });
});

test('"same permit, renewed" closes a gap between two permits', async () => {
  await openPermits([
    ['B', '2020-01-01', '2020-12-31'],
    ['C', '2025-01-01'],
  ]);
  await pressButton('Same permit, renewed');
  expect(screen.getByText(/1 Jan 2020 – 31 Dec 2024/)).toBeOnTheScreen();
});

test('two permits cannot start on one day', async () => {
  await openPermits([['B', '2020-01-01']]);
  await pressButton('Add permit');
  await pressButton('Permit: Choose');
  await chooseOption('C permit');
  await enterDate('Began on', '2020-01-01');
  await pressButton('Save permit');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Another of your permits begins on this day.',
  );
});

test('deleting the only permit shows the empty state', async () => {
  await openPermits([['B', '2020-01-01']]);
  await pressButton('B permit');
  await pressButton('Delete permit');
  await pressButton('Delete permit');
  expect(screen.getByText('No permit yet')).toBeOnTheScreen();
});

test('an expired B permit points to the migration office', async () => {
  await openPermits([['B', '2020-01-01', '2026-12-31']]);
  expect(screen.getByText('Expired — contact your migration office')).toBeOnTheScreen();
});

describe('after a filed renewal is granted', () => {
  beforeEach(async () => {
    await openPermits([['B', '2020-01-01', '2027-02-28']]);
    await pressButton('I filed to renew');
    await pressButton('It was renewed');
    await enterDate('Valid until', '2028-02-29');
    await pressButton('Save');
  });

  test('the permit keeps its start date', () => {
    expect(screen.getByText(/1 Jan 2020 – 29 Feb 2028/)).toBeOnTheScreen();
  });

  test('a new countdown starts', () => {
    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });
});

test('"I still hold this permit" makes a C permit met after a long absence', async () => {
  const services = await openPermits(
    [['C', '2020-01-01']],
    [['Tokyo', '2025-01-01', '2025-09-30', 'workOrStudy']],
  );
  await pressButton('I still hold this permit');
  await restartApp(services);
  expect(screen.getByLabelText('C permit: Met')).toBeOnTheScreen();
});
