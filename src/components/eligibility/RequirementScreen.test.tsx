import { screen } from '@testing-library/react-native';
import { COUNTING_PERSON } from '../../../dev/scenarios/residenceScenarios';
import { defineScenario } from '../../../dev/scenarios/scenario';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  chooseOption,
  enterText,
  openTab,
  pressButton,
  setSwitch,
} from '../../../test/userActions';

async function openRequirement(name, canton = 'ZH') {
  const { services } = await renderApp({
    scenario: defineScenario({ ...COUNTING_PERSON, canton }),
  });
  await openTab('Path');
  await pressButton(name);
  return services;
}

test('a mark is kept after a restart', async () => {
  const services = await openRequirement('Clean record');
  await chooseOption('Met');
  await restartApp(services);
  await openTab('Path');
  expect(screen.getByRole('button', { name: 'Clean record' })).toHaveTextContent(/Met$/);
});

test('a mark that fails to save is not shown as set', async () => {
  const services = await openRequirement('Clean record');
  services.setDatabaseReadOnly(true);
  await chooseOption('Met');
  expect(screen.getByRole('radio', { name: 'Unknown' })).toBeChecked();
});

test('changing the mark keeps the note', async () => {
  await openRequirement('Clean record');
  await pressButton('Add a note');
  await enterText('Note', 'Order the extract in May');
  await pressButton('Save');
  await chooseOption('Not met');
  expect(screen.getByText('Order the extract in May')).toBeOnTheScreen();
});

test('an application for the C permit is outside the user’s control', async () => {
  await openRequirement('C permit');
  await setSwitch('I have applied for it', true);
  expect(screen.getByText('Outside your control')).toBeOnTheScreen();
});

test('a canton’s higher language level replaces the federal one', async () => {
  await openRequirement('Speaking, B2', 'TG');
  expect(screen.getByText(/asks for B2 spoken and B1 written/)).toBeOnTheScreen();
});

test('a canton’s look-back for social assistance is named', async () => {
  await openRequirement('Work or education', 'BE');
  expect(screen.getByText(/looks back 10 years/)).toBeOnTheScreen();
});

test('the conflict between Lucerne’s sources is stated', async () => {
  await openRequirement('Years in your canton', 'LU');
  expect(screen.getByText(/Our sources conflict/)).toBeOnTheScreen();
});
