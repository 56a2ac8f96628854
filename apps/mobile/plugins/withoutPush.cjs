const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for push, and ours are all local. List this before it: later plugins run first. */
module.exports = function withoutPush(config) {
    return withEntitlementsPlist(config, (modified) => {
        delete modified.modResults['aps-environment'];
        return modified;
    });
};
