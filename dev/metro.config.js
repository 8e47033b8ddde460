const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) => path.join(repositoryRoot, name));

module.exports = withNativeWind(config, { input: '../src/theme/global.css', inlineRem: 16 });
