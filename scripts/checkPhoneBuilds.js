import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installPackages } from './install.js';
import { APP, EXPO_ENV, run } from './support.js';

// Checks what can be checked of the phone apps with no native SDK: their bundles and projects.

const expo = (...args) => run('npx', ['expo', ...args], { cwd: APP, env: EXPO_ENV });
const read = (path) => readFileSync(join(APP, path), 'utf8');

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission [^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([tag]) => /permission\.(\w+)/.exec(tag)[1]);
  assert.deepEqual(asked.sort(), ['INTERNET', 'VIBRATE']);
  assert.match(manifest, /android:scheme="watchpost"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /default_notification_icon/);
  assert.ok(existsSync(join(APP, 'android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png')));
}

function checkIos() {
  const info = read('ios/Watchpost/Info.plist');
  assert.match(info, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>watchpost</);
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  assert.doesNotMatch(info, /UsageDescription|remote-notification/);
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
