import { readFileSync } from 'node:fs';
import { pressButton } from '../e2e/browserTest';
import { chooseFile } from '../e2e/chooseFile';
import { captureScreen } from './captureScreen';

const PHOTO = {
  name: 'icon.png',
  mimeType: 'image/png',
  bytes: readFileSync('assets/images/icon.png'),
};

const openForm = (page) => pressButton(page, 'Add your name and photo');

async function fillForm(page) {
  await openForm(page);
  await chooseFile(page, 'Photos', PHOTO);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.getByRole('textbox', { name: 'Name' }).fill('An unusually long double-barrelled name');
}

captureScreen('passport', '/passport?scenario=counting');
captureScreen('passport-form-empty', '/passport?scenario=counting', openForm);
captureScreen('passport-form', '/passport?scenario=couple', fillForm);
captureScreen('passport-with-photo', '/passport?scenario=couple', async (page) => {
  await fillForm(page);
  await pressButton(page, 'Save');
});
captureScreen('passport-card', '/?scenario=evidence');
