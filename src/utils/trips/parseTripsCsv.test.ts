import { parseTripsCsv } from './parseTripsCsv';

const TRIP = { startDate: '2023-05-25', endDate: '2023-06-04', destination: 'Türkiye' };
const ROW = '2023-05-25,2023-06-04,Türkiye';

test.each([
  `Start,End,Notes\n${ROW}`,
  '#,Date Out,Date In,Days,Notes\n1,25/05/2023,04/06/2023,11,Türkiye',
  'Date In,Date Out,Where\n2023-06-04,2023-05-25,Türkiye',
  'Country,Start Date,End Date,Purpose\nTürkiye,25 May 2023,4 June 2023,Holiday',
  'Von;Bis;Land\n25.05.2023;4.6.23;Türkiye',
  'Rückreisedatum;Abreisedatum;Ziel\n04.06.2023;25.05.2023;Türkiye',
  'Date du retour;Date de départ;Pays\n4 juin 2023;25 mai 2023;Türkiye',
  'Dal;Al;Paese\n25 maggio 2023;4 giu 2023;Türkiye',
  `From,To,Departure,Return,Country\nZRH,IST,${ROW}`,
  ROW,
  'Back in Switzerland,Left Switzerland,Country\n2023-06-04,2023-05-25,Türkiye',
  '1\tTürkiye\t05/25/2023\t06/04/2023',
  `My trips\n${ROW}`,
  `\ufeffSTART,end,NoTeS\r\n\r\n,,\r\n${ROW}\r\n`,
  `Trips, all of them\n\nStart,End,Notes\n2023\n${ROW}\nTotal,,11`,
  'sep=;\nVon;Bis;Land\n25.05.2023;04.06.2023;Türkiye',
])('%j is read', (text) => {
  expect(parseTripsCsv(text)).toStrictEqual({ trips: [TRIP], errors: [] });
});

test.each([
  [',2024-01-05,Rome', 'missingStartDate'],
  ['2024-01-05,,Rome', 'missingEndDate'],
  ['31.02.2024,2024-03-05,Rome', 'invalidStartDate'],
  ['start of May,end of May,Rome', 'invalidStartDate'],
  ['2024-01-05,45300,Rome', 'invalidEndDate'],
  ['1899-12-31,2024-01-05,Rome', 'dateOutOfRange'],
  ['2024-01-05,2204-01-09,Rome', 'dateOutOfRange'],
  ['2024-01-05,2024-01-04,Rome', 'endBeforeStart'],
  ['2024-01-04T23:00:00Z,2024-01-09,Rome', 'ambiguousTimeZone'],
  ['2024-01-05,2024-01-09,"Rome', 'invalidQuotes'],
  ['Total,2020-01-01,2024-01-09', 'totalRow'],
])('the row %j gives %s, and the next row is read', (row, code) => {
  expect(parseTripsCsv(`Start,End,Notes\n${row}\n${ROW}`)).toEqual({
    trips: [TRIP],
    errors: [{ rowNumber: 2, code }],
  });
});

test.each([
  ['titles and empty rows', 'Trips\n\nStart,End\n\n2024-01-05,', 5],
  ['a multi-line cell once', 'Start,End,Notes\n2023-01-01,2023-01-02,"a\nb"\n2024-01-05,', 3],
  ['no sep line', 'sep=;\nVon;Bis\n05.01.2024;', 2],
])('rowNumber counts %s', (_name, text, rowNumber) => {
  expect(parseTripsCsv(text).errors).toEqual([{ rowNumber, code: 'missingEndDate' }]);
});

test('a period above the header is reported and not imported', () => {
  expect(parseTripsCsv(`2020-01-01,2024-12-31\nStart,End,Notes\n${ROW}`)).toEqual({
    trips: [TRIP],
    errors: [{ rowNumber: 1, code: 'aboveHeader' }],
  });
});

test('a second header applies to the rows below it', () => {
  const text = `Start,End,Notes\n${ROW}\nLand,Von,Bis\nTürkiye,25.05.2023,04.06.2023`;
  expect(parseTripsCsv(text)).toEqual({ trips: [TRIP, TRIP], errors: [] });
});

test('dates saved as serial numbers are named as invalid', () => {
  expect(parseTripsCsv('Start,End\n45071,45081').errors).toEqual([
    { rowNumber: 2, code: 'invalidStartDate' },
  ]);
});

test('a long note is shortened to 120 characters', () => {
  const { trips } = parseTripsCsv(`2024-01-05,2024-01-09,${'a'.repeat(200)}`);
  expect(trips[0].destination).toBe(`${'a'.repeat(119)}…`);
});

test('an apostrophe is kept outside an export', () => {
  expect(parseTripsCsv("2024-01-05,2024-01-09,'=A1").trips[0].destination).toBe("'=A1");
});

test.each([
  ['both orders fit', '03/04/2024,05/04/2024'],
  ['only one order gives a positive length', '10/03/2024,02/04/2024'],
  ['rows contradict each other', '25/05/2023,26/05/2023\n05/25/2024,05/26/2024'],
])('the date order is ambiguous if %s', (_name, text) => {
  expect(parseTripsCsv(text)).toEqual({
    trips: [],
    errors: [{ rowNumber: 1, code: 'ambiguousDateOrder' }],
  });
});

test.each([
  ['dayFirst', '2024-04-03'],
  ['monthFirst', '2024-03-04'],
])('the answer %s reads 03/04/2024 as %s', (dateOrder, expectedDate) => {
  expect(parseTripsCsv('03/04/2024,05/04/2024', { dateOrder }).trips[0].startDate).toBe(
    expectedDate,
  );
});

test.each([
  ['empty text', 'noTrips', ''],
  ['a header alone', 'noTrips', 'Start,End'],
  ['three unnamed date columns', 'unclearColumns', '2024-01-05,2024-03-01,2024-03-09'],
  ['an unknown header', 'unclearColumns', `Booked,Paid,Notes\n${ROW}`],
  ['a pair of tables side by side', 'unclearColumns', `Start,End,Notes,Start,End\n${ROW},${ROW}`],
  ['row 5,001', 'tooManyRows', `${ROW}\n`.repeat(5001)],
  ['text over 2 MB', 'tooLarge', 'ü'.repeat(1024 * 1024 + 1)],
])('%s gives %s', (_name, code, text) => {
  expect(parseTripsCsv(text)).toEqual({ trips: [], errors: [{ rowNumber: 1, code }] });
});

test('5,000 rows below a header are read', () => {
  expect(parseTripsCsv(`Start,End\n${`${ROW}\n`.repeat(5000)}`).trips).toHaveLength(5000);
});

test.each([
  ['2024-01-05,2024-01-09,Rome,holiday,', 'invalidKind'],
  ['2024-01-05,,Rome,visit,', 'missingEndDate'],
])('the edited export row %j gives %s', (row, code) => {
  const text = `Start,End,Destination,Passweg reason,Passweg still away\n${row}`;
  expect(parseTripsCsv(text)).toEqual({ trips: [], errors: [{ rowNumber: 2, code }] });
});
