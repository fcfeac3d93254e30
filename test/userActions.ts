import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/onboarding/DoubleTapGuard';
import { advanceTime } from './renderApp';

export async function pressByRole(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  // An onboarding question ignores touches just after it appears.
  if (screen.queryByText('Skip')) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressButton(name) {
  await pressByRole('button', name);
}

export async function chooseOption(name) {
  await pressByRole('radio', name);
}

export async function openTab(name) {
  await userEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function setSwitch(name, value) {
  await userEvent.press(screen.getByRole('switch', { name, checked: !value }));
  await advanceTime(0);
}

export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

export async function enterDate(label, date) {
  await userEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${label}:`) }).at(-1));
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
  await advanceTime(0);
}

/** Skips onboarding questions until the one titled `title`, or to the end without one. */
export async function skipQuestions(title = undefined) {
  while (screen.queryByRole('button', { name: 'Skip' }) && !(title && screen.queryByText(title))) {
    await pressButton('Skip');
  }
}

/** Opens the trip form and enters its dates. */
export async function enterTrip(startDate, endDate) {
  await pressButton('Add trip');
  await enterDate('First day away', startDate);
  await enterDate('Last day away', endDate);
}
