const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders.push(
  ...['src', 'dev', 'assets'].map((name) => path.join(__dirname, '../..', name)),
);

module.exports = config;
