import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { installPackages } from './install.js';
import { APP, EXPO_ENV, filesIn, run, whenChanged } from './support.js';

const SOURCES = [
  'rules',
  'package.json',
  'scripts/webBuild.js',
  ...[
    'src',
    'assets',
    'public',
    'index.js',
    'package-lock.json',
    'app.config.js',
    'babel.config.js',
    'metro.config.js',
  ].map((name) => `app/${name}`),
];

/** Keeps the whole build in the browser, so that the app starts with the server out of reach. */
function writeServiceWorker() {
  const { generateSW } = createRequire(join(APP, 'package.json'))('workbox-build');
  return generateSW({
    swDest: join(APP, 'dist/sw.js'),
    globDirectory: join(APP, 'dist'),
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // Fonts are exported under assets/node_modules/, which is left out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+(\?|$)/],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    mode: 'production',
    sourcemap: false,
  });
}

function compressBuild() {
  for (const file of filesIn('app/dist').filter((name) => /\.(js|css|ttf|html|json)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

export const buildWebApp = () =>
  whenChanged(join(APP, 'dist/.built'), SOURCES, async () => {
    installPackages('app');
    console.log('Building the web app, which takes about a minute the first time…');
    run('npx', ['expo', 'export', '--platform', 'web'], { cwd: APP, env: EXPO_ENV });
    await writeServiceWorker();
    compressBuild();
  });
