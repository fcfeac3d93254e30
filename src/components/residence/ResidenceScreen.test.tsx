import { screen } from '@testing-library/react-native';
import { eligibilityScenarios } from '../../../dev/scenarios/eligibilityScenarios';
import { residenceScenarios } from '../../../dev/scenarios/residenceScenarios';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressByRole, setSwitch } from '../../../test/userActions';

async function openResidenceScreen(scenario) {
  await renderApp({ scenario });
  await pressButton('How we count');
}

test('the sum leads from the days since arrival to the headline figure', async () => {
  await openResidenceScreen(residenceScenarios.counting);
  const figures = screen.getAllByText(/^−?[\d,]+$/).map((figure) => figure.props.children);
  expect(figures).toEqual(['2,871', '−366', '−187', '2,318']);
});

test('a threshold shows the days that are missing', async () => {
  await openResidenceScreen(residenceScenarios.counting);
  expect(screen.getByText('1,332 days short')).toBeOnTheScreen();
});

test('assumed days are named', async () => {
  await openResidenceScreen(residenceScenarios.permitGaps);
  expect(screen.getByText('We assumed your permit for 1,014 days')).toBeOnTheScreen();
});

test('a rule opens its article on Fedlex', async () => {
  await openResidenceScreen(residenceScenarios.counting);
  await pressByRole('link', 'Ten years and a C permit');
  expect(screen.getByLabelText('Web page')).toHaveTextContent(
    'https://www.fedlex.admin.ch/eli/cc/2016/404/en#art_9',
  );
});

test('the authority’s confirmation completes the years', async () => {
  await openResidenceScreen(residenceScenarios.statutoryYears);
  await setSwitch('The authority confirmed my years', true);
  expect(screen.getByText('Residence complete')).toBeOnTheScreen();
});

test('the simplified route is measured against its own five years', async () => {
  await openResidenceScreen(eligibilityScenarios.simplified);
  expect(screen.getByText('1,587 of 1,826 days')).toBeOnTheScreen();
});
