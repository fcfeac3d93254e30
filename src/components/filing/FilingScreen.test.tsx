import { screen } from '@testing-library/react-native';
import { filingScenarios } from '../../../dev/scenarios/filingScenarios';
import { renderApp } from '../../../test/renderApp';
import { chooseOption, enterDate, pressButton } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp({ scenario: filingScenarios.filed });
  await pressButton('Filing & Letters');
});

async function enterApproval(date) {
  await pressButton('Decision received?');
  await chooseOption('Approved');
  await enterDate('Decided on', date);
  await pressButton('Save');
}

async function withdrawFiling() {
  await pressButton(/Filed on/);
  await pressButton('Withdraw filing');
  await pressButton('Withdraw filing');
}

test('a corrected filing date changes the days since filing', async () => {
  await pressButton(/Filed on/);
  await enterDate('Filed on', '2026-10-01');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByText('100')).toBeOnTheScreen();
});

test('withdrawing brings the route card back', async () => {
  await withdrawFiling();
  await pressButton('Back');
  expect(screen.getByText('of 3,650 days')).toBeOnTheScreen();
});

test('withdrawing keeps the letters', async () => {
  await withdrawFiling();
  expect(screen.getByText('Application received')).toBeOnTheScreen();
});

test('a decision stops the counter', async () => {
  await enterApproval('2026-12-23');
  await pressButton('Back');
  expect(screen.getByText('100')).toBeOnTheScreen();
});

test('a decision before the filing is refused', async () => {
  await enterApproval('2026-09-13');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The decision can’t be before the day you filed.',
  );
});

test('an answered letter leaves Upcoming', async () => {
  await pressButton('Mark as answered');
  await pressButton('Back');
  expect(screen.getByText('Nothing in the next 90 days')).toBeOnTheScreen();
});

test('a reply deadline before the letter is refused', async () => {
  await pressButton('Tax certificate requested');
  await enterDate('Reply by', '2027-01-04');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The deadline can’t be before the letter arrived.',
  );
});

test('a letter is deleted after confirmation', async () => {
  await pressButton('Application received');
  await pressButton('Delete letter');
  await pressButton('Delete letter');
  expect(screen.queryByText('Application received')).toBeNull();
});
