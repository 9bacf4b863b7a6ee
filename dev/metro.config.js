// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { copyStaticFiles } = require('./copyStaticFiles');

copyStaticFiles();
// NativeWind starts the Tailwind CLI without --config, so the working directory selects tailwind.config.js.
process.chdir(__dirname);

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
