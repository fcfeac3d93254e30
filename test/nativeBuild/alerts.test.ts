import { readFileSync } from 'node:fs';

const readIosFile = (fileName) => readFileSync(`ios/Passweg/${fileName}`, 'utf8');

test('the iOS app has no push entitlement', () => {
  expect(readIosFile('Passweg.entitlements')).not.toContain('aps-environment');
});

test('the iOS app has no background mode for push', () => {
  expect(readIosFile('Info.plist')).not.toContain('remote-notification');
});

test('the iOS app may run the news task', () => {
  expect(readIosFile('Info.plist')).toContain('com.expo.modules.backgroundtask.processing');
});
