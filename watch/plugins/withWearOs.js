const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

module.exports = function withWearOs(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    modResults.manifest['uses-feature'] = [{ $: { 'android:name': 'android.hardware.type.watch' } }];
    // The app is not standalone, because pairing needs the phone app.
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return manifestConfig;
  });
};
