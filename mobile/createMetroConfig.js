const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config for the entry point in `projectDirectory`. */
module.exports = function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(__dirname, 'global.css'),
    // The native default of 14 would shrink every size by an eighth.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
