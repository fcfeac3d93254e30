import { screen } from '@testing-library/react-native';
import { eligibilityScenarios } from '../../../dev/scenarios/eligibilityScenarios';
import { SAMPLE_IMAGE } from '../../../dev/scenarios/sampleFiles';
import { pickFile } from '../../../test/documentActions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { chooseOption, enterText, pressButton } from '../../../test/userActions';

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ scenario: eligibilityScenarios.couple }));
  await pressButton('The Swiss passport');
});

async function pickPhoto() {
  await pressButton('Add your name and photo');
  await pickFile(services, SAMPLE_IMAGE, 'Photos');
}

test('the cover is captioned as an illustration', () => {
  expect(screen.getByText(/^An illustration/)).toBeOnTheScreen();
});

test('the name and the photo are kept after a restart', async () => {
  await pickPhoto();
  await enterText('Name', 'Full name');
  await pressButton('Save');
  await restartApp(services);
  await pressButton('The Swiss passport');
  const { uri } = screen.getByLabelText('Your photo').props.source;
  expect(screen.getByText('Full name')).toBeOnTheScreen();
  expect(services.temporaryFilesByUri.get(uri).bytes).toEqual(SAMPLE_IMAGE.bytes);
});

test('the photo belongs to one person', async () => {
  await pickPhoto();
  await pressButton('Save');
  await pressButton('Back');
  await pressButton(/Switch person/);
  await chooseOption('Partner');
  await pressButton('The Swiss passport');
  expect(screen.getByText('Add your name and photo')).toBeOnTheScreen();
});

test('removing the photo deletes its file', async () => {
  await pickPhoto();
  await pressButton('Save');
  await pressButton('Add your name');
  await pressButton('Remove photo');
  await pressButton('Save');
  expect(services.storedBytesById.size).toBe(0);
});

test('a discarded photo leaves no file', async () => {
  await pickPhoto();
  await pressButton('Close');
  await pressButton('Discard changes');
  expect([...services.storedBytesById, ...services.temporaryFilesByUri]).toEqual([]);
});

test('a photo that fails to save stays in the form', async () => {
  services.fileStore.writeFile.mockRejectedValueOnce(new Error('EIO'));
  await pickPhoto();
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a failed replacement keeps the stored photo', async () => {
  await pickPhoto();
  await pressButton('Save');
  const expectedFiles = [...services.storedBytesById];
  services.fileStore.writeFile.mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Add your name');
  await pickFile(services, SAMPLE_IMAGE, 'Photos');
  await pressButton('Save');
  expect([...services.storedBytesById]).toEqual(expectedFiles);
});
