const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications always adds, since reminders are local notifications.
 * Mods run in reverse order, so this plugin must precede expo-notifications in `plugins`.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
