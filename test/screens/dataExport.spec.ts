import { pressButton } from '../e2e/browserTest';
import { chooseFile } from '../e2e/chooseFile';
import { deleteAllData, downloadExport } from '../e2e/dataExportActions';
import { createEditedExport, createJsonFile, VERSION_1_EXPORT } from '../exportFiles';
import { captureScreen } from './captureScreen';

const WELCOME_URL = '/?scenario=empty';
const SETTINGS_URL = '/you?scenario=evidence';
const READ_ONLY_URL = `${SETTINGS_URL}&database=readOnly`;

const FILES_BY_STATE = {
  preview: VERSION_1_EXPORT,
  'long-names': createEditedExport(({ records }) =>
    records.people.forEach((person) => (person.name = `${person.name} `.repeat(12).trim())),
  ),
  damaged: createEditedExport(({ records }) => (records.trips[2].endDate = '2023-02-30')),
  truncated: createJsonFile('{"format":'),
  foreign: createJsonFile('[]'),
  newer: createEditedExport((json) => (json.version = 999)),
};

async function openExport(page, file = VERSION_1_EXPORT) {
  await pressButton(page, 'Restore from an export');
  await chooseFile(page, 'Choose a file', file);
}

async function submitExport(page) {
  await openExport(page);
  await pressButton(page, 'Restore these records');
}

captureScreen('data-section', SETTINGS_URL);
captureScreen('export-sheet', SETTINGS_URL, (page) => pressButton(page, 'Export your records'));

captureScreen('restore-start', WELCOME_URL, (page) => pressButton(page, 'Restore from an export'));
captureScreen('restore-reading', `${WELCOME_URL}&files=slow`, openExport);
for (const [state, file] of Object.entries(FILES_BY_STATE)) {
  captureScreen(`restore-${state}`, WELCOME_URL, (page) => openExport(page, file));
}
captureScreen('restore-comparison', SETTINGS_URL, openExport);
captureScreen('restore-kept-files', SETTINGS_URL, async (page) => {
  await openExport(page, await downloadExport(page));
});
captureScreen('restore-confirmation', SETTINGS_URL, submitExport);
captureScreen('restore-done', WELCOME_URL, submitExport);
captureScreen('restore-failed', READ_ONLY_URL, async (page) => {
  await submitExport(page);
  await pressButton(page, 'Replace and restore');
});

captureScreen('delete-all-confirmation', SETTINGS_URL, (page) =>
  pressButton(page, 'Delete all data'),
);
captureScreen('delete-all-done', SETTINGS_URL, deleteAllData);
captureScreen('delete-all-failed', READ_ONLY_URL, deleteAllData);
