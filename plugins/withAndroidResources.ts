import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Merges `sourceDirectory`, which has the layout of Android's `res/`, into the app's resources. */
const withAndroidResources: ConfigPlugin<{ sourceDirectory: string }> = (
  config,
  { sourceDirectory },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await cp(path.join(projectRoot, sourceDirectory), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);

export default withAndroidResources;
