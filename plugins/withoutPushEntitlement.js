const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, and reminders are local. Mods run in reverse
 * order, so this plugin has to be listed first.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
