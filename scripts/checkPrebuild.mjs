// Generates both native projects in a temporary directory and asserts their privacy settings.
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const { AndroidConfig, XML } = configPlugins;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const BLOCKED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const projectDirectory = mkdtempSync(join(tmpdir(), 'pagewren-prebuild-'));

function generateProjects() {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory, stdio: 'inherit' });
}

function readAndroidXml(path) {
  return XML.readXMLAsync({ path: join(projectDirectory, 'android/app/src/main', path) });
}

async function checkManifest() {
  const document = await readAndroidXml('AndroidManifest.xml');
  const { getMainApplicationOrThrow, getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
  const attributes = getMainApplicationOrThrow(document).$;
  assert.equal(attributes['android:usesCleartextTraffic'], 'true');
  assert.equal(attributes['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(
    getMainApplicationMetaDataValue(document, 'android.webkit.WebView.MetricsOptOut'),
    'true'
  );

  const removedPermissions = document.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(removedPermissions.sort(), BLOCKED_PERMISSIONS);
}

async function checkBackupRules() {
  const listIncludes = (rules) => rules.include.map(({ $ }) => `${$.domain}:${$.path}`);
  const legacyDocument = await readAndroidXml('res/xml/backup_rules.xml');
  assert.deepEqual(listIncludes(legacyDocument['full-backup-content']), ['file:sync/']);

  const document = await readAndroidXml('res/xml/data_extraction_rules.xml');
  const rules = document['data-extraction-rules'];
  assert.deepEqual(listIncludes(rules['cloud-backup'][0]), ['file:sync/']);
  assert.deepEqual(listIncludes(rules['device-transfer'][0]), ['file:sync/', 'file:library/']);
}

function checkInfoPlist() {
  const path = join(projectDirectory, 'ios/Pagewren/Info.plist');
  const infoPlist = plist.default.parse(readFileSync(path, 'utf8'));
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent, true);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoadsForMedia, true);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => /^NS(?:Location|UserTracking)/.test(key)),
    []
  );

  // iOS terminates the app when WebKit's upload or image menu is used without these.
  for (const resource of ['Camera', 'Microphone', 'PhotoLibraryAdd']) {
    const key = `NS${resource}UsageDescription`;
    assert(infoPlist[key], `Info.plist lacks ${key}`);
  }
}

function checkAutolinking() {
  for (const platform of ['apple', 'android']) {
    const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
    const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
    assert(packageNames.includes('website-data'), `website-data is not linked on ${platform}`);
  }
}

try {
  generateProjects();
  await checkManifest();
  await checkBackupRules();
  checkInfoPlist();
  checkAutolinking();
  console.log('The manifest, backup rules, Info.plist and linked modules are as expected');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
