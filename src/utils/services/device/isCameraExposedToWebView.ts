import { PermissionsAndroid, Platform } from 'react-native';

/** On Android, react-native-webview passes the app's CAMERA permission on to any page, unasked. */
export async function isCameraExposedToWebView(): Promise<boolean> {
  return Platform.OS === 'android' && PermissionsAndroid.check('android.permission.CAMERA');
}
