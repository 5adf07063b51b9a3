import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installPackages } from './install.js';
import { APP, EXPO_ENV, run } from './support.js';

// Checks what can be checked of the phone apps with no native SDK: their bundles and projects.

const expo = (...args) => run('npx', ['expo', ...args], { cwd: APP, env: EXPO_ENV });
const read = (path) => readFileSync(join(APP, path), 'utf8');

/** What Gradle would merge from the app's manifest and its packages' is what the manual lists. */
function checkPermissions(manifest) {
  const { dependencies } = JSON.parse(read('package.json'));
  const tags = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(APP, path)))
    .map(read)
    .concat(manifest)
    .flatMap((text) => text.match(/<uses-permission\s[^>]*>/g) ?? []);
  const namesIn = (some) => some.map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  const removed = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));
  const asked = new Set(namesIn(tags).filter((name) => !removed.includes(name)));
  const rows = read('../docs/phone.md').match(/^\| Android .*/gm);
  assert.deepEqual(asked, new Set(rows.join().match(/(?<=`)[A-Z_]+(?=`)/g)));
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  checkPermissions(manifest);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  // Expo reads the intent in `super.onCreate`, so a replayed one must be gone by then.
  assert.match(
    read('android/app/src/main/java/dev/watchpost/app/MainActivity.kt'),
    /fun onCreate[^}]*LAUNCHED_FROM_HISTORY[^}]*intent = [^]*super\.onCreate/,
  );
  assert.match(manifest, /android:scheme="watchpost"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /default_notification_icon/);
  assert.ok(existsSync(join(APP, 'android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png')));
}

function checkIos() {
  const info = read('ios/Watchpost/Info.plist');
  assert.match(info, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>watchpost</);
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  assert.deepEqual(info.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.doesNotMatch(info, /remote-notification/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.match(info, /NSAllowsLocalNetworking<\/key>\s*<true/);
  assert.match(info, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  // The scene makes the window, and a launch for the background task has none.
  const delegate = read('ios/Watchpost/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /didFinishLaunchingWithOptions[^}]*initializeReactHost\(/);
  assert.doesNotMatch(delegate, /startReactNative/);
  assert.match(read('ios/Watchpost/Watchpost.entitlements'), /usernotifications\.time-sensitive/);
}

installPackages('app');
// These catch an import that only the web accepts.
expo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  'dist-native',
);

const projects = ['android', 'ios'].map((name) => join(APP, name));
assert.ok(
  !projects.some(existsSync),
  'Move app/android and app/ios away: this check makes its own',
);
// Prebuild adds scripts of its own to the manifest.
const manifest = read('package.json');
try {
  expo('prebuild', '--no-install');
  checkAndroid();
  checkIos();
} finally {
  writeFileSync(join(APP, 'package.json'), manifest);
  for (const project of projects) rmSync(project, { recursive: true, force: true });
}
console.log('The phone bundles and projects are in order');
