const { version } = require('../package.json');

const BLUE = '#2563eb';
const serverUrl = process.env.WATCHPOST_PUBLIC_URL ?? '';

module.exports = {
  name: 'Watchpost',
  slug: 'watchpost',
  scheme: 'watchpost',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: process.env.WATCHPOST_APP_ID ?? 'dev.watchpost.app',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Watchpost connects to your team’s server on this network.',
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: process.env.WATCHPOST_APP_ID ?? 'dev.watchpost.app',
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BLUE,
    },
    // The cache holds a team's errors, which must not travel to a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, an app with no scenes crashes at launch.
        ios: { enableSceneSupport: true },
        // For a server on a private network. services/platform/plainHttp.js refuses any other.
        android: { usesCleartextTraffic: true },
      },
    ],
    './plugins/withBackgroundStart',
    './plugins/withFreshIntent',
    'expo-font',
    'expo-web-browser',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#f9fafb',
        dark: { backgroundColor: '#111111' },
      },
    ],
  ],
  experiments: { baseUrl: '/app' },
  extra: { serverUrl },
};
