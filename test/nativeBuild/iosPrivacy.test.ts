import { readFileSync } from 'node:fs';
import plist from '@expo/plist';

const APP_MANIFEST_PATH = 'ios/Passweg/PrivacyInfo.xcprivacy';
const WIDGET_MANIFEST_PATH = 'targets/widgets/PrivacyInfo.xcprivacy';

function readPlist(filePath) {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

function readReasonsByApi(manifestPath) {
  return Object.fromEntries(
    readPlist(manifestPath).NSPrivacyAccessedAPITypes.map((entry) => [
      entry.NSPrivacyAccessedAPIType,
      entry.NSPrivacyAccessedAPITypeReasons,
    ]),
  );
}

const infoPlist = readPlist('ios/Passweg/Info.plist');
const project = readFileSync('ios/Passweg.xcodeproj/project.pbxproj', 'utf8');

test('the only prompts are for the camera, photos and the dev client’s local network', () => {
  const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(promptKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each([
  [
    'NSCameraUsageDescription',
    'Passweg uses the camera for your documents and your photo. They stay on this phone.',
  ],
  [
    'NSPhotoLibraryUsageDescription',
    'Passweg keeps an encrypted copy of the photos you choose. It stays on this phone.',
  ],
])('%s has the app’s own wording', (key, expected) => {
  expect(infoPlist[key]).toBe(expected);
});

test('a release build strips the local network prompt', () => {
  // The build phase deletes the key only while its text names the dev launcher.
  expect(infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  expect(project).toContain('Delete :NSLocalNetworkUsageDescription');
});

test('the app bundles its privacy manifest', () => {
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
});

test.each([APP_MANIFEST_PATH, WIDGET_MANIFEST_PATH])(
  '%s declares no tracking and no collected data',
  (manifestPath) => {
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  },
);

test('the app declares its required-reason APIs', () => {
  expect(readReasonsByApi(APP_MANIFEST_PATH)).toEqual({
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  });
});

test('the widget extension declares its use of the App Group’s defaults', () => {
  expect(readReasonsByApi(WIDGET_MANIFEST_PATH)).toEqual({
    NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1'],
  });
});
