/** Permissions that the template or a library adds, and that the app does not use. */
export const blockedAndroidPermissions = [
  // The template. The debug manifest adds it back for the development menu.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system and expo-image-picker. The system pickers grant access to the chosen file.
  'android.permission.READ_EXTERNAL_STORAGE',
  // expo-network, for the IP address only.
  'android.permission.ACCESS_WIFI_STATE',
  // androidx.biometric, through expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // androidx.work. Neither the news task nor the widgets run as a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Messaging and Install Referrer, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
