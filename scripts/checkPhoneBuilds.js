import { installPackages } from './install.js';
import { APP, EXPO_ENV, run } from './support.js';

const expo = (...args) => run('npx', ['expo', ...args], { cwd: APP, env: EXPO_ENV });

installPackages('app');
// These catch an import that only the web accepts.
expo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  'dist-native',
);
