// Under Jest, NativeWind does not enable `className` on React Native's components by itself.
import 'react-native-css-interop/dist/runtime/components';

import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';

import { StyleSheet } from 'react-native-css-interop';

StyleSheet.registerCompiled(deserialize(readFileSync(process.env.TEST_STYLES_PATH)));
