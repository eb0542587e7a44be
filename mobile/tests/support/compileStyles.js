const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { serialize } = require('node:v8');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const APP_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(APP_DIRECTORY, '.expo/test-styles.bin');

/** Compiles the app's classes with NativeWind's native compiler, as Metro does for a phone. */
module.exports = function compileStyles() {
  const css = execFileSync('tailwindcss', ['--input', 'global.css', '--no-autoprefixer'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });

  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, serialize(styles));
  process.env.TEST_STYLES_PATH = OUTPUT_PATH;
};
