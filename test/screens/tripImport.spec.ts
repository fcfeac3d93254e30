import { generateTrips } from '../benchmarks/generateTrips';
import { chooseOption, pressButton } from '../e2e/browserTest';
import { chooseFile } from '../e2e/chooseFile';
import { AMBIGUOUS_CELLS, createCsvFile, LATIN_1_FILE, MIXED_TRIPS_FILE } from '../tripFiles';
import { captureScreen } from './captureScreen';

const TRIPS_URL = '/trips?scenario=counting';

const FILES_BY_STATE = {
  preview: MIXED_TRIPS_FILE,
  interruption: createCsvFile(`2022-02-01,2022-10-31,${'Buenos Aires and Patagonia '.repeat(6)}`),
  'nothing-new': createCsvFile('2026-04-03,2026-04-06,Vienna'),
  'not-utf8': LATIN_1_FILE,
  'long-list': createCsvFile(
    generateTrips(400, 2400)
      .map((trip) => `${trip.startDate},${trip.endDate}`)
      .join('\n'),
  ),
  'no-trips': createCsvFile('Start,End'),
  'unclear-columns': createCsvFile('2024-01-05,2024-03-01,2024-03-09'),
  'too-many-rows': createCsvFile('2024-03-01,2024-03-09\n'.repeat(5001)),
  'too-large': createCsvFile('x'.repeat(2 * 1024 * 1024 + 1)),
};

async function openFile(page, file = MIXED_TRIPS_FILE) {
  await pressButton(page, 'Import');
  await chooseFile(page, 'Choose a CSV file', file);
}

async function submitFile(page) {
  await openFile(page);
  await pressButton(page, 'Import 2 trips');
}

captureScreen('trip-import-start', TRIPS_URL, (page) => pressButton(page, 'Import trips'));
captureScreen('trip-import-date-order', TRIPS_URL, async (page) => {
  await openFile(page, createCsvFile(AMBIGUOUS_CELLS));
  await chooseOption(page, 'Day first');
});
captureScreen('trip-import-couple', '/trips?scenario=couple', async (page) => {
  await openFile(page);
  await page.getByRole('checkbox', { checked: false }).click();
});
captureScreen('trip-import-done', TRIPS_URL, submitFile);
for (const [state, file] of Object.entries(FILES_BY_STATE)) {
  captureScreen(`trip-import-${state}`, TRIPS_URL, (page) => openFile(page, file));
}
captureScreen('trip-import-reading', `${TRIPS_URL}&files=slow`, openFile);
captureScreen('trip-import-no-arrival', '/trips?scenario=skipped', openFile);
captureScreen('trip-import-failed', `${TRIPS_URL}&database=readOnly`, submitFile);
captureScreen('trip-import-nothing-pasted', TRIPS_URL, async (page) => {
  await pressButton(page, 'Import trips');
  await pressButton(page, 'Continue');
});
captureScreen('trip-import-pasted', TRIPS_URL, async (page) => {
  await pressButton(page, 'Import trips');
  await page.getByRole('textbox').fill(`${AMBIGUOUS_CELLS}\n`.repeat(20));
});
