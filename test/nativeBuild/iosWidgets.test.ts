import { readdirSync, readFileSync } from 'node:fs';

const TARGET_DIRECTORY = 'targets/widgets';
const project = readFileSync('ios/Passweg.xcodeproj/project.pbxproj', 'utf8');

function readResource(relativePath) {
  return readFileSync(`${TARGET_DIRECTORY}/${relativePath}`, 'utf8');
}

test('the project has the widget extension as a target', () => {
  expect(project).toContain('productType = "com.apple.product-type.app-extension"');
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?ch\.passweg\.app\.widgets"?;/);
});

test('the app embeds the extension', () => {
  expect(project).toMatch(/PasswegWidgets\.appex in Embed/);
});

test('the app and the extension are both signed with the App Group', () => {
  const settings = [...project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)];
  const entitlementPaths = [...new Set(settings.map(([, filePath]) => filePath))];
  const expected = expect.stringContaining('<string>group.ch.passweg.app</string>');
  expect(entitlementPaths.map((filePath) => readFileSync(`ios/${filePath}`, 'utf8'))).toEqual([
    expected,
    expected,
  ]);
});

test('the extension holds the fonts that it declares', () => {
  const declaredFonts = readResource('Info.plist').match(/\w+\.ttf/g);
  const fontFiles = readdirSync(TARGET_DIRECTORY).filter((name) => name.endsWith('.ttf'));
  expect(fontFiles.sort()).toEqual(declaredFonts.sort());
});

test('the extension holds the app’s text', () => {
  expect(readResource('Localizable.strings')).toContain('"residence.name" = "Residence so far";');
});

test('the extension holds the contour image', () => {
  expect(readResource('Assets.xcassets/contours.imageset/Contents.json')).toContain('.png');
});

test('a colour set has the theme’s light and dark values', () => {
  const { colors } = JSON.parse(readResource('Assets.xcassets/theme-hero.colorset/Contents.json'));
  expect(colors.map(({ color }) => color.components)).toEqual([
    { red: '0.816', green: '0.125', blue: '0.165', alpha: '1.000' },
    { red: '0.659', green: '0.094', blue: '0.129', alpha: '1.000' },
  ]);
});
