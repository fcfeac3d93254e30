import { enterDate, pressButton } from '../e2e/browserTest';
import { captureScreen } from './captureScreen';

const TRIPS_URL = '/trips?scenario=counting';

async function enterTrip(page, startDate, endDate) {
  await pressButton(page, 'Add trip');
  await page.getByRole('textbox', { name: 'Destination' }).fill('Canada');
  await enterDate(page, 'First day away', startDate);
  await enterDate(page, 'Last day away', endDate);
}

for (const scenario of ['counting', 'skipped', 'interrupted', 'returnDue']) {
  captureScreen(`trips-${scenario}`, `/trips?scenario=${scenario}`);
}

captureScreen('trip-form-interruption', TRIPS_URL, (page) =>
  enterTrip(page, '2027-05-01', '2027-11-16'),
);
captureScreen('trip-form-overlap', TRIPS_URL, (page) =>
  enterTrip(page, '2026-07-25', '2026-08-10'),
);
captureScreen('trip-form-error', TRIPS_URL, (page) => enterTrip(page, '2026-07-25', '2026-07-01'));

captureScreen('trip-form-save-failed', `${TRIPS_URL}&database=readOnly`, async (page) => {
  await enterTrip(page, '2026-05-01', '2026-05-09');
  await pressButton(page, 'Save trip');
});

captureScreen('trip-form-delete', TRIPS_URL, async (page) => {
  await pressButton(page, 'Porto');
  await pressButton(page, 'Delete trip');
});
