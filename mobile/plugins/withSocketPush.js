const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = ['android.permission.FOREGROUND_SERVICE_DATA_SYNC', 'android.permission.WAKE_LOCK'];

/** Android 14 requires a service type, and react-native-background-actions declares none. */
function withForegroundServiceType(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
    ];
    return modConfig;
  });
}

/** expo-notifications adds the APNs entitlement, which local notifications do not need. */
function withoutApnsEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = function withSocketPush(config) {
  return withPlugins(config, [
    withForegroundServiceType,
    [AndroidConfig.Permissions.withPermissions, SERVICE_PERMISSIONS],
    withoutApnsEntitlement,
  ]);
};
