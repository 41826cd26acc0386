// Generates both native projects in a temporary directory and asserts their configuration.
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const { AndroidConfig, XML } = configPlugins;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const LOCAL_MODULES = {
  apple: ['air-play', 'cloud-files', 'website-data'],
  android: ['launch-intent', 'website-data'],
};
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

function readIosPlist(fileName) {
  return plist.default.parse(
    readFileSync(join(projectDirectory, 'ios/Pagewren', fileName), 'utf8')
  );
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

async function checkPlayback() {
  const document = await readAndroidXml('AndroidManifest.xml');
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  assert.equal(getMainActivityOrThrow(document).$['android:supportsPictureInPicture'], 'true');

  const service = getMainApplicationOrThrow(document).service.find(({ $ }) =>
    $['android:name'].endsWith('.VideoPlaybackService')
  );
  assert.equal(service.$['android:foregroundServiceType'], 'mediaPlayback');
  assert.equal(service.$['android:exported'], 'false');

  const permissions = AndroidConfig.Permissions.getPermissions(document);
  for (const name of ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])
    assert(permissions.includes(`android.permission.${name}`), `The manifest lacks ${name}`);

  // On iOS this one mode enables both background audio and Picture in Picture.
  assert.deepEqual(readIosPlist('Info.plist').UIBackgroundModes, ['audio']);
}

async function checkDesktopSupport() {
  const document = await readAndroidXml('AndroidManifest.xml');
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  assert.match(activity.$['android:configChanges'], /\bdensity\b/);
  assert.equal(document.manifest['uses-feature'][0].$['android:required'], 'false');
  assert.equal(readIosPlist('Info.plist').UIRequiresFullScreen, false);
}

async function checkIncomingLinks() {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
    await readAndroidXml('AndroidManifest.xml')
  );
  const acceptedData = activity['intent-filter']
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => $['android:scheme'] ?? $['android:mimeType']);
  for (const value of ['http', 'https', 'text/plain'])
    assert(acceptedData.includes(value), `No intent filter accepts ${value}`);
  assert.deepEqual(readIosPlist('Pagewren.entitlements')['com.apple.security.application-groups'], [
    'group.app.pagewren',
  ]);
}

function checkEntitlements() {
  const entitlements = readIosPlist('Pagewren.entitlements');
  assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudDocuments']);
  for (const name of ['icloud-container-identifiers', 'ubiquity-container-identifiers'])
    assert.deepEqual(entitlements[`com.apple.developer.${name}`], ['iCloud.app.pagewren']);
}

function checkInfoPlist() {
  const infoPlist = readIosPlist('Info.plist');
  // iOS ignores NSAllowsArbitraryLoads when any narrower NSAllows key is present.
  assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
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
  for (const [platform, moduleNames] of Object.entries(LOCAL_MODULES)) {
    const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
    const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
    for (const name of moduleNames)
      assert(packageNames.includes(name), `${name} is not linked on ${platform}`);
  }
}

try {
  generateProjects();
  await checkManifest();
  await checkBackupRules();
  await checkPlayback();
  await checkDesktopSupport();
  await checkIncomingLinks();
  checkInfoPlist();
  checkEntitlements();
  checkAutolinking();
  console.log('Both native projects are configured as expected');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
