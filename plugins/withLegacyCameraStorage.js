const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Limits the storage permission to the versions on which expo-image-picker's camera requires it. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission']) {
      if (attributes['android:name'] !== PERMISSION_NAME) continue;
      attributes['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
    return manifestConfig;
  });
};
