import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from "expo/config-plugins";

const FIREBASE_SWITCHES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
];

/** expo-notifications and expo-widgets prepare for remote push, which this app never uses. */
const withoutPush: ConfigPlugin = (config) => {
  const withoutApns = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withAndroidManifest(withoutApns, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false");
    }
    return mod;
  });
};

export default withoutPush;
