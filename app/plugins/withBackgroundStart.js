const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The default menu configuration is nil in a release build, and Swift would trap on it.
const START_HOST = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration())`;

/**
 * With scenes, Expo starts JavaScript only when a window connects, and iOS needs none to run the
 * background task. This starts it at launch, and a window then joins the running host.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_HOST,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'watchpost-background-start',
      comment: '    //',
    }).contents;
    return mod;
  });
