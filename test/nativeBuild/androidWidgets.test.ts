import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const SOURCE_DIRECTORY = path.resolve('android/app/src/main');

function readXml(relativePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8'));
}

describe.each([
  ['ResidenceWidget', 'Residence so far'],
  ['LongestAbsenceWidget', 'Longest stay abroad'],
  ['DailyQuestionsWidget', 'Today’s five'],
  ['NewsWidget', 'Newest story'],
])('%s', (className, label) => {
  const resourceName = className.toLowerCase();

  test('is a receiver with a picker name', () => {
    expect(readXml('AndroidManifest.xml').manifest.application.receiver).toContainEqual(
      expect.objectContaining({ 'android:name': `.widget.${className}`, 'android:label': label }),
    );
  });

  test('has a provider with a description, a preview and a 30-minute update period', () => {
    expect(
      readXml(`res/xml/widgetprovider_${resourceName}.xml`)['appwidget-provider'],
    ).toMatchObject({
      'android:description': `@string/widget_${resourceName}_description`,
      'android:previewImage': `@drawable/${resourceName}_preview`,
      'android:updatePeriodMillis': '1800000',
    });
  });

  test.each([
    `java/ch/passweg/app/widget/${className}.java`,
    `res/drawable/${resourceName}_preview.png`,
  ])('has %s', (relativePath) => {
    expect(existsSync(path.join(SOURCE_DIRECTORY, relativePath))).toBe(true);
  });
});

test('the widget fonts are assets', () => {
  expect(readdirSync(path.join(SOURCE_DIRECTORY, 'assets/fonts'))).toEqual(
    expect.arrayContaining([
      'Inter_400Regular.ttf',
      'Inter_600SemiBold.ttf',
      'InterTight_700Bold.ttf',
    ]),
  );
});
