import { screen } from '@testing-library/react-native';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderApp } from '../../../test/renderApp';

test.each([
  ['counting', 'Residence complete 2 Sep 2030'],
  ['counting', 'By law it may be as soon as 1 Mar 2030.'],
  ['lPermit', 'Time on an L permit doesn’t count'],
  ['fPermit', 'Time on an F permit counts half'],
  ['interrupted', 'You also need a C permit. You can usually ask from 1 Nov 2029.'],
  ['livingAbroad', 'Your residence is interrupted'],
  ['livingAbroad', 'Your three of the last five years hold only until 1 Dec 2028.'],
  ['withoutCPermit', 'You can file on this route once you hold a C permit.'],
  ['statutoryYears', 'You may already have enough years: ask your commune.'],
  ['complete', 'You have the years and the C permit.'],
])('the %s scenario reads "%s"', async (scenarioName, expectedText) => {
  await renderApp({ scenario: residenceScenarios[scenarioName] });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['interrupted', 'Since the interruption: 799 days'],
  ['interrupted', 'Unbroken, last 5 years: 799 / 1,095'],
  ['arrivedAsChild', 'Without doubling: 1,987 / 2,190'],
])('the %s scenario adds the figure "%s"', async (scenarioName, expectedLabel) => {
  await renderApp({ scenario: residenceScenarios[scenarioName] });
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('thresholds that hold nothing back are left out', async () => {
  await renderApp({ scenario: residenceScenarios.counting });
  expect(screen.queryByText(/Without doubling|Unbroken/)).toBeNull();
});
