const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';

const RESET_INTENT = `val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    `;

/** Android hands a recreated activity its first intent again, which would save shared text twice. */
module.exports = function withoutIntentReplay(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity does not contain "${ANCHOR}".`);

    modConfig.modResults.contents = contents
      .replace(RESET_INTENT, '')
      .replace(ANCHOR, RESET_INTENT + ANCHOR);
    return modConfig;
  });
};
