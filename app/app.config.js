const { version } = require('../package.json');

module.exports = {
  name: 'Watchpost',
  slug: 'watchpost',
  scheme: 'watchpost',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'dev.watchpost.app', supportsTablet: true },
  android: { package: 'dev.watchpost.app' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-font', 'expo-secure-store', 'expo-web-browser', 'expo-notifications'],
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.WATCHPOST_PUBLIC_URL ?? '' },
};
