const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// This root builds releases only (dev/ is the development root), and every call carries the session token.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build; got "${apiUrl}".`);
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  inlineRem: 16,
});
