const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');
const { join } = require('node:path');

/** Once a rule set has an `include`, Android leaves out everything that it does not list. */
function createIncludeRules(directories) {
  return { include: directories.map((path) => ({ $: { domain: 'file', path } })) };
}

const CLOUD_BACKUP_RULES = createIncludeRules(['sync/']);
const XML_RESOURCES = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': CLOUD_BACKUP_RULES },
  data_extraction_rules: {
    'data-extraction-rules': {
      'cloud-backup': CLOUD_BACKUP_RULES,
      'device-transfer': createIncludeRules(['sync/', 'library/']),
    },
  },
};

async function writeBackupRules(config) {
  const outputDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const [name, xml] of Object.entries(XML_RESOURCES)) {
    await XML.writeXMLAsync({ path: join(outputDirectory, `${name}.xml`), xml });
  }
  return config;
}

function updateManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'android.webkit.WebView.MetricsOptOut',
    'true'
  );
  return config;
}

/** Keeps history and website data out of backups, and turns off Android WebView's metrics. */
module.exports = function withAndroidPrivacy(config) {
  const configWithRules = withDangerousMod(config, ['android', writeBackupRules]);
  return withAndroidManifest(configWithRules, updateManifest);
};
