import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressByRole } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp({ scenario: residenceScenarios.counting });
  await openTab('Guides');
});

test('five cards show their reading time and the date of their check', () => {
  expect(screen.getAllByText(/^\d min read · Checked on \d+ \w+ \d{4}$/)).toHaveLength(5);
});

test('a source opens its article on Fedlex', async () => {
  await pressButton(/^The ordinary route/);
  await pressByRole('link', /^Citizenship Act/);
  expect(screen.getByLabelText('Web page')).toHaveTextContent(
    'https://www.fedlex.admin.ch/eli/cc/2016/404/en#art_9',
  );
});

test('a guide leads on to the next', async () => {
  await pressButton(/^The ordinary route/);
  await pressButton(/^How your years count/);
  expect(screen.getByRole('heading', { name: 'Guide 2 of 5' })).toBeOnTheScreen();
});
