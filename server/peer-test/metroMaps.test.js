import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { generatedPositionFor, TraceMap } from '@jridgewell/trace-mapping';
import { installPackages } from '../../scripts/install.js';
import { APP, EXPO_ENV, run } from '../../scripts/support.js';
import { startBuildTeam } from '../test/sourceMaps/support.js';
import { startTools } from './sentryTools.js';

// Hermes has no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const PLACES = [
  { file: 'src/utils/format.js', text: "return 'just now'", name: 'formatAgo', inApp: true },
  { file: 'src/components/common/Tag.js', text: 'useTheme();', name: 'Label', inApp: true },
  {
    file: 'metro-runtime/src/polyfills/require.js',
    text: 'throw e;',
    name: 'loadModuleImplementation',
    inApp: false,
  },
];

/** The frame that Sentry's SDK would send from one of those places, and the place's own line. */
function frameAt(map, { file, text }) {
  const index = map.sources.findIndex((source) => source.endsWith(file));
  const lines = map.sourcesContent[index].split('\n');
  const line = lines.findIndex((one) => one.includes(text)) + 1;
  const place = generatedPositionFor(map, { source: map.sources[index], line, column: 999 });
  return {
    line,
    frame: { filename: 'app:///index.android.bundle', lineno: place.line, colno: place.column + 1 },
  };
}

test('Watchpost’s own bundles, by Metro and by Hermes, are read with and without their sources', async (t) => {
  const team = await startBuildTeam(t, { now: null });
  const { folder, cli2 } = startTools(t, team);
  installPackages('app');
  const options = ['--platform', 'android', '--platform', 'web', '--source-maps', ...BYTECODE];
  run('npx', ['expo', 'export', ...options, '--output-dir', folder], { cwd: APP, env: EXPO_ENV });

  async function check(maps, map, debugId) {
    await cli2('sourcemaps', 'upload', '--debug-id-reference', '--no-rewrite', maps);
    for (const place of PLACES) {
      const { line, frame } = frameAt(map, place);
      await team.send({
        fingerprint: ['one'],
        exception: { values: [{ type: 'Error', stacktrace: { frames: [frame] } }] },
        debug_meta: {
          images: [{ type: 'sourcemap', code_file: frame.filename, debug_id: debugId }],
        },
      });
      const [found] = await team.frames();
      assert.deepEqual([found.function, found.line, found.inApp], [place.name, line, place.inApp]);
      assert.ok(found.file.includes(place.file), found.file);
    }
    return (await team.frames())[0];
  }

  for (const platform of ['web', 'android']) {
    const maps = join(folder, '_expo/static/js', platform);
    const [file, json] = readdirSync(maps)
      .filter((name) => name.endsWith('.map'))
      .map((name) => [join(maps, name), JSON.parse(readFileSync(join(maps, name)))])
      .find(([, { sources }]) => sources.some((source) => source.includes(PLACES[0].file)));
    const map = new TraceMap(json);
    assert.ok((await check(maps, map, json.debugId)).code.includes(PLACES.at(-1).text));
    // Only Metro's own maps list their functions, and those that Expo makes for Hermes do not.
    if (platform !== 'web') continue;
    writeFileSync(file, JSON.stringify({ ...json, sourcesContent: undefined }));
    assert.equal((await check(maps, map, json.debugId)).code, null);
  }
});
