const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications claims Apple's push service, and the app uses it only for the count on its icon. */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
