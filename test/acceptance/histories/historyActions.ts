import { screen } from '@testing-library/react-native';
import { toLocalNoon } from '../../../src/utils/dates/localDate';
import { renderApp, restartApp } from '../../renderApp';
import { chooseOption, enterDate, openTab, pressButton, skipQuestions } from '../../userActions';

/** Opens onboarding on an empty app and skips the name. */
export async function startOnboarding() {
  const { services } = await renderApp();
  await pressButton('Find out in two minutes');
  await pressButton('Skip');
  return services;
}

export async function restartOnDate(services, date) {
  services.setNow(toLocalNoon(date));
  await restartApp(services);
}

export async function answerArrival(date) {
  await enterDate('Arrival date', date);
  await pressButton('Continue');
}

export async function answerCurrentPermit(type: 'B' | 'C', startDate) {
  await chooseOption(type === 'B' ? 'Residence permit' : 'Settlement permit');
  await enterDate(`Your first ${type} began`, startDate);
  await pressButton('Continue');
}

export async function choosePermitType(type) {
  await pressButton('Permit: Choose');
  await chooseOption(`${type} permit`);
}

/** Fills the whole gap between the arrival and the current permit with one permit. */
export async function answerEarlierPermit(type) {
  await choosePermitType(type);
  await pressButton('Continue');
}

export async function enterLongAbsence(startDate, endDate) {
  await chooseOption('Yes, I moved away or stayed away');
  await enterDate('First day away', startDate);
  await enterDate('Last day away', endDate);
}

export async function answerSwissSpouse(weddingDate, citizenshipOriginLabel) {
  await skipQuestions('Are you married?');
  await chooseOption('Married');
  await chooseOption('Yes');
  await pressButton('Continue');
  await enterDate('Wedding date', weddingDate);
  await chooseOption(citizenshipOriginLabel);
  await pressButton('Continue');
}

/** Adds a C permit from its requirement, and ends on Path. */
export async function addCPermit(startDate) {
  await openTab('Path');
  await pressButton('C permit');
  await pressButton('My permits');
  await pressButton('Add permit');
  await choosePermitType('C');
  await enterDate('Began on', startDate);
  await pressButton('Save permit');
  await pressButton('Back');
  await pressButton('Back');
}

/** Marks every unmarked requirement as met, and ends on the Dashboard. */
export async function markRequirementsMet() {
  await openTab('Path');
  const names = [
    /^Speaking/,
    /^Writing/,
    'Knowing Switzerland',
    'Work or education',
    'Clean record',
    'Years in your canton',
  ];
  for (const name of names.filter((name) => screen.queryByRole('button', { name }))) {
    await pressButton(name);
    await chooseOption('Met');
    await pressButton('Back');
  }
  await openTab('Dashboard');
}

export async function enterFiling(date) {
  await pressButton('I have filed');
  await enterDate('Filed on', date);
  await pressButton('Canton: Choose');
  await chooseOption('Aargau');
  await pressButton('Save');
}

export function getNextStep() {
  return screen.getByRole('button', { name: 'Next step' });
}
