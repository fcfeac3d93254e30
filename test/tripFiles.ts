export function createCsvFile(content) {
  return { name: 'trips.csv', mimeType: 'text/csv', bytes: Buffer.from(content) };
}

/** For `COUNTING_PERSON`: two new trips of 14 days in total, a stored trip and two bad rows. */
export const MIXED_TRIPS_FILE = createCsvFile(
  [
    'Meine Reisen;;',
    'Von;Bis;Land',
    '25.05.2023;04.06.2023;Côte d’Azur',
    '31.02.2024;03.03.2024;Italien',
    '13.09.2024;15.09.2024;München',
    '01.08.2025;;Spanien',
    '03.04.2026;06.04.2026;Österreich',
  ].join('\r\n'),
);

export const AMBIGUOUS_CELLS = '03/04/2024\t05/04/2024\tLondon';

export const LATIN_1_FILE = createCsvFile(Buffer.from('13.09.2024;15.09.2024;München', 'latin1'));
