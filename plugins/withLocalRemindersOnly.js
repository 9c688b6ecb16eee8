const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications claims iOS's push entitlement and expo-task-manager its background fetch.
 * Reminders are scheduled on the phone and need neither.
 */
module.exports = function withLocalRemindersOnly(config) {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (info) => {
    delete info.modResults.UIBackgroundModes;
    return info;
  });
};
