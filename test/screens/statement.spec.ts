import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { addDays } from '../../src/utils/dates/isoDate';
import { buildStatementHtml } from '../../src/utils/statement/buildStatementHtml';
import { buildEligibility, buildPermit, buildTrip } from '../builders';
import { pressButton, test } from '../e2e/browserTest';

const FONTS = [
  ['Inter', 400, 'inter/400Regular/Inter_400Regular.ttf'],
  ['Inter', 600, 'inter/600SemiBold/Inter_600SemiBold.ttf'],
  ['Inter Tight', 700, 'inter-tight/700Bold/InterTight_700Bold.ttf'],
].map(([family, weight, path]) => ({
  family,
  weight,
  base64: readFileSync(require.resolve(`@expo-google-fonts/${path}`), 'base64'),
}));

const DESTINATIONS = [
  'São Paulo, Rio de Janeiro and Florianópolis, then Buenos Aires and Montevideo, returning by way of Lisbon and Barcelona',
  'Milan',
  'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch'.repeat(2),
  'Kraków & Łódź <conference>',
];

function buildHtml(profile) {
  const eligibility = buildEligibility(profile);
  const { residence, route } = eligibility;
  return buildStatementHtml({ eligibility, residence, route }, FONTS);
}

async function downloadHtml(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share residence statement');
  const download = await downloadPromise;
  return readFileSync(await download.path(), 'utf8');
}

/** Saves build/screenshots/statement/<name>.pdf and returns the page that shows `html`. */
async function printStatement(context, name, html) {
  const page = await context.newPage();
  await page.setContent(html);
  await page.pdf({ path: `build/screenshots/statement/${name}.pdf`, preferCSSPageSize: true });
  return page;
}

test('statement-8-trips', async ({ page, context }) => {
  await page.goto('/residence?scenario=counting');
  const html = await downloadHtml(page);
  const statement = await printStatement(context, '8-trips', html);
  await expect(statement.locator('.total b')).toHaveText(['2,318', '187']);
});

test('statement-other-route', async ({ page, context }) => {
  await page.goto('/route?scenario=simplified');
  await pressButton(page, 'How we count');
  const html = await downloadHtml(page);
  const statement = await printStatement(context, 'other-route', html);
  await expect(statement.getByText('Ordinary route')).toBeVisible();
});

test('statement-200-trips', async ({ context }) => {
  const trips = Array.from({ length: 200 }, (_, index) => {
    const startDate = addDays('2015-02-01', index * 21);
    const destination = DESTINATIONS[index % DESTINATIONS.length];
    return buildTrip(startDate, addDays(startDate, index % 5), { destination });
  });
  const html = buildHtml({
    person: { name: 'Maria da Conceição Albuquerque-Wojciechowska', arrivalDate: '2015-01-01' },
    permits: [buildPermit('B', '2015-01-01'), buildPermit('C', '2020-01-01')],
    trips,
  });
  const statement = await printStatement(context, '200-trips', html);
  await expect(statement.locator('.total b')).toHaveText(['3,791', '600']);
});

test('statement-weights-and-gaps', async ({ context }) => {
  const html = buildHtml({
    person: { name: 'Zoë', arrivalDate: '2017-10-01', birthDate: '2006-05-14' },
    permits: [
      buildPermit('N', '2018-01-01', { endDate: '2018-12-31' }),
      buildPermit('F', '2019-01-01', { endDate: '2024-05-31' }),
      buildPermit('B', '2024-09-02', { endDate: '2027-08-31' }),
    ],
    trips: [
      buildTrip('2017-09-20', '2017-10-04', { destination: 'Italy' }),
      buildTrip('2025-01-10', '2025-08-20', { kind: 'workOrStudy' }),
      buildTrip('2026-02-01', '2026-06-10', { destination: 'Spain' }),
      buildTrip('2026-06-05', '2026-08-15', { destination: 'Portugal' }),
      buildTrip('2027-01-02', null, { destination: '' }),
    ],
  });
  const statement = await printStatement(context, 'weights-and-gaps', html);
  await expect(statement.getByText('No permit entered')).toHaveCount(2);
});
