const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DROP_REPLAYED_INTENT = `    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) {
      intent = android.content.Intent(this, MainActivity::class.java)
    }`;

/**
 * Android hands a restored activity the intent that first started it, so a spent sign-in link, or
 * a notification's button, would be acted on again. JavaScript cannot tell that from a new one.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: DROP_REPLAYED_INTENT,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'watchpost-fresh-intent',
      comment: '    //',
    }).contents;
    return mod;
  });
