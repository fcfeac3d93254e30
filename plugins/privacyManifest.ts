/** Apple's codes for the required-reason APIs that the app and its libraries call. */
const REASONS_BY_API = {
  // The app's own defaults, and the widget snapshot in the App Group.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's container, and files that the user picks.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Distinguishes a full disk from other write failures.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

/** The app's manifest. The widget extension has its own in targets/widgets/. */
export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([apiType, reasons]) => ({
    NSPrivacyAccessedAPIType: apiType,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
