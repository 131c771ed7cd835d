import { join } from "node:path";

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

const { Manifest, Permissions } = AndroidConfig;

/** The main manifest blocks the internet. Debug builds get it back, to reach the bundler. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const variant of ["debug", "debugOptimized"]) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          "app/src",
          variant,
          "AndroidManifest.xml",
        );
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return mod;
    },
  ]);

export default withDebugInternet;
