import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test)\/|\.test\.tsx?$/;
const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test('is Hermes bytecode', () => {
    expect(bundlePath).toMatch(/\.hbc$/);
  });

  test('is under 7 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test('lists its sources relative to the project root', () => {
    expect(sources).toContain('/src/App.tsx');
  });

  test('has no source from dev/ or test/', () => {
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });

  test.each(['sql.js', 'idb-keyval', 'react-native-web'])(
    'does not include the preview’s %s',
    (packageName) => {
      expect(sources.filter((source) => source.includes(`/node_modules/${packageName}/`))).toEqual(
        [],
      );
    },
  );
});
