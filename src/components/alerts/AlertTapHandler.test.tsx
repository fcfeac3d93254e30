import { screen } from '@testing-library/react-native';
import { getAlert, renderAppWithAlerts, tapAlert } from '../../../test/alertActions';
import { answerQuestion, getVisibleQuestion } from '../../../test/practiceActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/userActions';

let services;
let replyAlert;
let permitAlert;

beforeEach(async () => {
  services = await renderAppWithAlerts();
  replyAlert = getAlert(services, 'Partner: Reply deadline today');
  permitAlert = getAlert(services, 'Me: Extension deadline today');
});

function expectScreen(title, personName) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(personName)).toBeOnTheScreen();
}

test('a tap opens the screen for the alert’s person', async () => {
  await tapAlert(services, replyAlert);
  expectScreen('Filing & Letters', 'Partner');
});

test('a tap that starts the app opens the screen for the alert’s person', async () => {
  screen.unmount();
  services.notifier.tapAlert(replyAlert);
  await renderApp({ services });
  expectScreen('Filing & Letters', 'Partner');
});

test('a tap after the deadline still opens its screen', async () => {
  services.setNow(new Date('2027-04-07T12:00'));
  await tapAlert(services, permitAlert);
  expectScreen('My permits', 'Me');
});

test('a tap for a deleted letter says that the alert no longer applies', async () => {
  await tapAlert(services, replyAlert);
  await pressButton('Tax certificate requested');
  await pressButton('Delete letter');
  await pressButton('Delete letter');
  await tapAlert(services, replyAlert);
  expect(screen.getByRole('alert')).toHaveTextContent(/no longer applies/);
});

test('a tap for a deleted person says that the alert no longer applies', async () => {
  await tapAlert(services, { target: { kind: 'dailyQuestions', personId: 'deleted' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/no longer applies/);
});

test('the reminder in two weeks opens the question that it quotes', async () => {
  const alert = services.notifier.listAlerts().findLast(({ type }) => type === 'dailyQuestions');
  services.setNow(alert.triggerAt);
  await tapAlert(services, alert);
  expect(alert.body).toContain(getVisibleQuestion().promptDe);
});

test('a tap closes the other person’s practice session', async () => {
  await tapAlert(services, getAlert(services, 'Me: Today’s five'));
  await answerQuestion(true);
  await tapAlert(services, replyAlert);
  await pressButton('Back');
  expectScreen('Dashboard', 'Partner');
});

test('a news alert opens its story', async () => {
  await tapAlert(services, { target: { kind: 'news', url: 'https://example.org/story' } });
  expect(screen.getByLabelText('Web page')).toHaveTextContent('https://example.org/story');
});

test('a tap while a second adult is being added asks first', async () => {
  await openTab('You');
  await pressButton('Partner');
  await pressButton(/^Delete/);
  await pressButton(/^Delete/);
  await pressButton('Add a second adult');
  await tapAlert(services, permitAlert);
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a tap while the other person’s form is edited', () => {
  beforeEach(async () => {
    await tapAlert(services, replyAlert);
    await pressButton('Log a letter');
    await enterText('Summary', 'Interview invitation');
    await tapAlert(services, permitAlert);
  });

  test('"Keep editing" saves to the form’s own person', async () => {
    await pressButton('Keep editing');
    await pressButton('Save letter');
    expectScreen('Filing & Letters', 'Partner');
    expect(screen.getByText('Interview invitation')).toBeOnTheScreen();
  });

  test('"Discard changes" opens the alert', async () => {
    await pressButton('Discard changes');
    expectScreen('My permits', 'Me');
  });
});
