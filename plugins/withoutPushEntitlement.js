const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds. The app's notifications are all local.
 * List it before that plugin, because mods run in the reverse of their listed order.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
