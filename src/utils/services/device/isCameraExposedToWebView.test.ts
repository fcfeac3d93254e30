import { PermissionsAndroid, Platform } from 'react-native';
import { isCameraExposedToWebView } from './isCameraExposedToWebView';

test.each([
  ['android', true, true],
  ['android', false, false],
  ['ios', true, false],
])(
  'on %s with the camera permission %s, the result is %s',
  async (platform, isGranted, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    expect(await isCameraExposedToWebView()).toBe(expected);
  },
);
