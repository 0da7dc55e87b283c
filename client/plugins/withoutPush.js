const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks iOS for remote push. Our reminders are all local.
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
