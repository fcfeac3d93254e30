const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// One <include> excludes everything else. expo-sqlite keeps passweg.db and its journal in SQLite/.
const INCLUDE_DATABASE = '<include domain="file" path="SQLite/" />';

const RULES_BY_FILE_NAME = {
  // Android 11 and earlier.
  'backup_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_DATABASE}
</full-backup-content>
`,
  // Android 12 and later.
  'data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_DATABASE}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_DATABASE}
  </device-transfer>
</data-extraction-rules>
`,
};

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULES_BY_FILE_NAME)) {
    await writeFile(path.join(outputDirectory, fileName), rules);
  }
  return config;
}

/** Limits Android's backup and device transfer to the database. */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, setManifestAttributes);
  return withDangerousMod(configWithManifest, ['android', writeRuleFiles]);
};
