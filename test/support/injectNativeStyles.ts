// Jest loads this module in place of global.css.
import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(deserialize(readFileSync('build/native-styles.bin')));
