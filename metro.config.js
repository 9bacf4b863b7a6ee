// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default inlineRem is 14; the spacing scale assumes 16.
module.exports = withNativeWind(getDefaultConfig(__dirname), { input: './global.css', inlineRem: 16 });
