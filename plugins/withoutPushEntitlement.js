const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes `aps-environment`, which expo-notifications always adds. Local notifications do not need
 * it, and a free Apple team cannot sign it. Delete this plugin when `PushService` gets a vendor.
 * Mods run in reverse order, so app.json must list it before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
