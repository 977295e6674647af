import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Copies plugins/androidSources, which holds the release manifest and the extraction rules. */
const withSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/androidSources'),
        path.join(platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Removes network access from release builds, and excludes the app's data from every backup. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withSourceFiles, withDataExtractionRules]);

export default withAndroidPrivacy;
