import { createEditedExport, VERSION_1_EXPORT } from '../../../test/exportFiles';
import { parseExport } from './parseExport';

const TEXT = VERSION_1_EXPORT.bytes.toString();
const JSON_VALUE = JSON.parse(TEXT);
const LIST_NAMES = Object.keys(JSON_VALUE.records);

function expectRefusal(editJson, expectedError) {
  const { bytes } = createEditedExport(editJson);
  expect(() => parseExport(bytes)).toThrow(expect.objectContaining(expectedError));
}

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['indentation and CRLF', JSON.stringify(JSON_VALUE, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(JSON_VALUE).reverse()))],
  ['escaped accents', TEXT.replaceAll('ë', '\\u00eb')],
])('a file with %s gives the same export', (_variant, text) => {
  expect(parseExport(Buffer.from(text))).toEqual(JSON_VALUE);
});

test.each([
  ['trips', 'startDate', '2019-02-29', 'invalidDate'],
  ['trips', 'startDate', '18.07.2020', 'invalidDate'],
  ['trips', 'endDate', '9999-12-31', 'invalidDate'],
  ['people', 'arrivalDate', '1899-12-31', 'invalidDate'],
  ['answers', 'answeredAt', '2027-02-30T11:00:00.000Z', 'invalidDate'],
  ['answers', 'answeredAt', 'yesterday', 'invalidDate'],
  ['trips', 'endDate', '2020-07-17', 'dateOrder'],
  ['permits', 'endDate', '2019-02-28', 'dateOrder'],
  ['letters', 'replyDeadline', '2027-01-03', 'dateOrder'],
  ['permits', 'type', 'Z', 'invalidValue'],
  ['permits', 'endDate', undefined, 'invalidValue'],
  ['letters', 'isAnswered', 'false', 'invalidValue'],
  ['alertSettings', 'time', '24:00', 'invalidValue'],
  ['questionProgress', 'consecutiveCorrectCount', -1, 'invalidValue'],
  ['trips', 'participantIds', [], 'unknownPerson'],
  ['trips', 'participantIds', ['v1-1', 'unknown'], 'unknownPerson'],
  ['trips', 'participantIds', ['v1-1', 'v1-1'], 'duplicate'],
])('%s with %s set to %j is refused as %s', (listName, field, value, reason) => {
  expectRefusal(({ records }) => (records[listName][0][field] = value), { reason });
});

test.each(LIST_NAMES)('a repeated record in %s is refused', (listName) => {
  expectRefusal(({ records }) => (records[listName][1] = records[listName][0]), {
    reason: 'duplicate',
    path: ['records', listName, 1],
  });
});

test('two permits of one person with the same startDate are refused', () => {
  expectRefusal(({ records }) => (records.permits[1].startDate = '2019-03-01'), {
    reason: 'duplicate',
  });
});

test.each(LIST_NAMES.filter((listName) => 'personId' in JSON_VALUE.records[listName][0]))(
  'an unknown personId in %s is refused',
  (listName) => {
    expectRefusal(({ records }) => (records[listName][0].personId = 'unknown'), {
      reason: 'unknownPerson',
      path: ['records', listName, 0],
    });
  },
);

test('a missing list is not taken for an empty one', () => {
  expectRefusal(({ records }) => delete records.trips, { reason: 'invalidValue' });
});
