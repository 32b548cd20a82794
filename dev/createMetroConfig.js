const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Lets an entry under dev/ see the app's source. It swaps no module. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.resolver.assetExts.push('wasm');
  config.watchFolders.push(
    ...['src', 'dev', 'assets', 'modules', 'test/cloud'].map((name) =>
      path.join(__dirname, '..', name),
    ),
  );
  return config;
};
