import { AndroidConfig } from 'expo/config-plugins';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const WATCH_FEATURE = 'android.hardware.type.watch';
const STANDALONE_KEY = 'com.google.android.wearable.standalone';

async function assertWearOsEntries(): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(MANIFEST_PATH);
  if (!document.manifest['uses-feature']?.some((feature) => feature.$['android:name'] === WATCH_FEATURE)) {
    throw new Error(`${MANIFEST_PATH} lacks uses-feature ${WATCH_FEATURE}`);
  }
  if (AndroidConfig.Manifest.getMainApplicationMetaDataValue(document, STANDALONE_KEY) !== 'false') {
    throw new Error(`${MANIFEST_PATH} lacks meta-data ${STANDALONE_KEY} with the value false`);
  }
  console.log(`${MANIFEST_PATH} has the Wear OS entries`);
}

void assertWearOsEntries();
