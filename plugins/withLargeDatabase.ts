import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

export const DATABASE_MB = 128;

/** AsyncStorage's default of 6 MB on Android is full after about six years of blocks. */
const withLargeDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_MB),
    );
    return mod;
  });

export default withLargeDatabase;
