const { withEntitlementsPlist } = require('expo/config-plugins');

/** Alerts are local. This plugin must be listed before expo-notifications to undo its entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
};
