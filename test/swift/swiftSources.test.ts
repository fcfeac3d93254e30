import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildWidgetSnapshot } from '../../src/utils/widgets/buildWidgetSnapshot';
import {
  APP_GROUP_ID,
  SNAPSHOT_STORAGE_KEY,
  WIDGET_KINDS,
} from '../../src/utils/widgets/widgetIdentifiers';
import { buildTrip } from '../builders';
import { buildWidgetState, NEWS_ITEM } from '../widgetBuilders';
import { createSwiftParser } from './createSwiftParser';

const DECODER_PATH = 'targets/widgets/WidgetSnapshot.swift';
const JSON_TYPES = { String: 'string', Double: 'number', Bool: 'boolean' };
const SWIFT_PATHS = ['targets', 'modules'].flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join(directory, name)),
);

let parser;

beforeAll(async () => {
  parser = await createSwiftParser();
});

function parseFile(filePath) {
  return parser.parse(readFileSync(filePath, 'utf8')).rootNode;
}

/** Maps each struct's name to the Swift types of its fields. */
function readStructs() {
  const structs = {};
  for (const declaration of parseFile(DECODER_PATH).children) {
    if (!declaration.text.startsWith('struct ')) continue;
    const fields = declaration
      .descendantsOfType('property_declaration')
      .map((property) => property.text.match(/^let (\w+): (\S+)/).slice(1));
    structs[declaration.childForFieldName('name').text] = Object.fromEntries(fields);
  }
  return structs;
}

/** Stricter than JSONDecoder, which would ignore a field that the struct lacks. */
function expectDecodable(value, swiftType, structs) {
  if (swiftType.endsWith('?')) {
    if (value !== null) expectDecodable(value, swiftType.slice(0, -1), structs);
  } else if (swiftType.startsWith('[')) {
    value.forEach((item) => expectDecodable(item, swiftType.slice(1, -1), structs));
  } else if (swiftType in JSON_TYPES) {
    expect(typeof value).toBe(JSON_TYPES[swiftType]);
  } else {
    const fields = structs[swiftType];
    expect(Object.keys(value).sort()).toEqual(Object.keys(fields).sort());
    Object.entries(fields).forEach(([name, type]) => expectDecodable(value[name], type, structs));
  }
}

test.each(SWIFT_PATHS)('%s parses', (filePath) => {
  expect(parseFile(filePath).hasError).toBe(false);
});

test('the parser reports invalid Swift', () => {
  expect(parser.parse('struct Broken { let }}').rootNode.hasError).toBe(true);
});

const [person] = buildWidgetState().people;

test.each([
  ['empty states', { person: { arrivalDate: null } }],
  [
    'every field in use',
    {
      people: [person, { ...person, id: 'person-2' }],
      trips: [buildTrip('2026-03-01', '2026-03-20')],
      newsItems: [NEWS_ITEM],
    },
  ],
])('the decoder’s fields match a snapshot with %s', (_, overrides) => {
  const json = JSON.stringify(buildWidgetSnapshot(buildWidgetState(overrides)));
  expectDecodable(JSON.parse(json), 'WidgetSnapshot', readStructs());
});

test('the extension reads where the app writes', () => {
  const source = readFileSync(DECODER_PATH, 'utf8');
  expect(source).toContain(`suiteName: "${APP_GROUP_ID}"`);
  expect(source).toContain(`forKey: "${SNAPSHOT_STORAGE_KEY}"`);
});

test('the extension has the app’s widget kinds', () => {
  const cases = parseFile('targets/widgets/WidgetKind.swift').descendantsOfType('enum_entry');
  expect(cases.map((node) => node.childForFieldName('name').text)).toEqual(WIDGET_KINDS);
});
