import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});

function readPermissions(manifestPath) {
  return parser.parse(readFileSync(manifestPath, 'utf8')).manifest['uses-permission'] ?? [];
}

/** Excludes Maven dependencies, whose manifests only a Gradle build downloads. */
function listLibraryManifestPaths() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
}

const appPermissions = readPermissions('android/app/src/main/AndroidManifest.xml');
const blockedNames = appPermissions.filter(({ node }) => node === 'remove').map(({ name }) => name);

test('the app and its npm packages request only the permissions that the app uses', () => {
  const permissions = [...appPermissions, ...listLibraryManifestPaths().flatMap(readPermissions)];
  const names = permissions.map(({ name }) => name).filter((name) => !blockedNames.includes(name));
  expect([...new Set(names)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the storage permission ends with Android 9', () => {
  expect(appPermissions).toContainEqual({
    name: 'android.permission.WRITE_EXTERNAL_STORAGE',
    maxSdkVersion: '28',
    replace: 'android:maxSdkVersion',
  });
});

test.each([
  'android.permission.USE_BIOMETRIC',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
])('%s, which a Maven dependency adds, is blocked', (name) => {
  expect(blockedNames).toContain(name);
});
