import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Reminders are local. List this plugin before expo-notifications: mods run in reverse order. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];

        return modConfig;
    });

export default withoutPushEntitlement;
