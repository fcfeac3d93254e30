import { screen } from '@testing-library/react-native';
import { COUNTING_PERSON } from '../../../dev/scenarios/residenceScenarios';
import { defineScenario } from '../../../dev/scenarios/scenario';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const HEADER_BUTTON = 'Share residence statement';
const ROW_BUTTON = /^Statement for your commune/;

async function openResidence(answers = {}) {
  const scenario = defineScenario({ ...COUNTING_PERSON, ...answers });
  const { services } = await renderApp({ scenario });
  await pressButton(/How we count/);
  return services;
}

function getSharedFile(services) {
  const [uri] = services.shareFile.mock.lastCall;
  const { bytes, ...file } = services.temporaryFilesByUri.get(uri);
  return { ...file, html: new TextDecoder().decode(bytes) };
}

test.each([
  ['header button', HEADER_BUTTON],
  ['row', ROW_BUTTON],
])('the %s shares a PDF with the screen’s count', async (_control, buttonName) => {
  const services = await openResidence();
  await pressButton(buttonName);
  expect(getSharedFile(services)).toEqual({
    name: 'Residence statement 2027-01-09.pdf',
    mimeType: 'application/pdf',
    html: expect.stringContaining('<b>2,318</b>'),
  });
});

test('the file name holds the person’s name without reserved characters', async () => {
  const services = await openResidence({ name: 'Zoë A/B' });
  await pressButton(HEADER_BUTTON);
  expect(getSharedFile(services).name).toBe('Residence statement Zoë A-B 2027-01-09.pdf');
});

test('neither control can be pressed while the PDF is prepared', async () => {
  const services = await openResidence();
  services.printToFile.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(HEADER_BUTTON);
  expect(screen.getByText('Preparing your PDF…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /statement/i })).toBeNull();
});

test('a print failure is shown', async () => {
  const services = await openResidence();
  services.printToFile.mockRejectedValueOnce(new Error('Printing failed'));
  await pressButton(HEADER_BUTTON);
  expect(screen.getByText(/^We couldn’t make the PDF/)).toBeOnTheScreen();
});

test('a share sheet failure is shown', async () => {
  const services = await openResidence();
  services.shareFile.mockRejectedValueOnce(new Error('Sharing failed'));
  await pressButton(HEADER_BUTTON);
  expect(screen.getByText('We couldn’t share this file. Try again.')).toBeOnTheScreen();
});

test('sharing can be retried after a failure', async () => {
  const services = await openResidence();
  services.printToFile.mockRejectedValueOnce(new Error('Printing failed'));
  await pressButton(HEADER_BUTTON);
  await pressButton(HEADER_BUTTON);
  expect(services.shareFile).toHaveBeenCalledTimes(1);
});

test('an unreadable font gives a statement in the system font', async () => {
  const services = await openResidence();
  services.readAssetAsBase64.mockRejectedValueOnce(new Error('The asset is unreadable'));
  await pressButton(HEADER_BUTTON);
  expect(getSharedFile(services).html).not.toContain('@font-face');
});
