import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const EXCLUDE_ALL = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

// Set at each launch, since iOS can drop the flag when files are replaced.
const EXCLUDE_MMKV_FOLDER = `    var records = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: records, withIntermediateDirectories: true)
      try records.setResourceValues(notBackedUp)
    } catch {
      NSLog("Could not keep the records out of backups: %@", error.localizedDescription)
    }`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await XML.writeXMLAsync({
        path: join(resources, 'xml', `${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL } },
      });
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withMmkvOutOfICloud: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_MMKV_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-system-backups',
      comment: '    //',
    }).contents;
    return mod;
  });

/** From Android 12, `allowBackup` no longer stops phone-to-phone copies, and iOS has no such setting at all. */
const withoutSystemBackups: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withMmkvOutOfICloud]);

export default withoutSystemBackups;
