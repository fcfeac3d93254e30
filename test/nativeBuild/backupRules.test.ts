import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const SOURCE_DIRECTORY = path.resolve('android/app/src/main');
const DATABASE_ONLY = { include: { domain: 'file', path: 'SQLite/' } };

function readXml(relativePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8'));
}

test('the manifest enables backup under the app’s own rules', () => {
  expect(readXml('AndroidManifest.xml').manifest.application).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('up to Android 11, the backup holds the database alone', () => {
  expect(readXml('res/xml/backup_rules.xml')['full-backup-content']).toEqual(DATABASE_ONLY);
});

test.each(['cloud-backup', 'device-transfer'])(
  'from Android 12, %s holds the database alone',
  (section) => {
    const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
    expect(rules[section]).toEqual(DATABASE_ONLY);
  },
);
