import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { openPhone, see } from '../../e2e/support/browser.js';
import { ensureChromium } from '../../scripts/programs.js';
import { buildWebApp } from '../../scripts/webBuild.js';
import { dumpTables, tablesHolding } from '../test/deletion/support.js';
import { startBuildTeam } from '../test/sourceMaps/support.js';
import { eventually } from '../test/support/waiting.js';
import { PACKAGES, startTools } from './sentryTools.js';

/** Each build has the bug a line further down. */
const cart = (number) => `${'// A change\n'.repeat(number)}export function total(cart) {
  return cart.items.length;
}`;

const main = (dsn, release) => `import * as Sentry from '@sentry/browser';
import { total } from './cart.js';
Sentry.init({ dsn: '${dsn}', release: '${release}' });
document.querySelector('button').addEventListener('click', function checkOut() {
  try {
    total({});
  } catch (error) {
    Sentry.captureException(error);
  }
});`;

const buildScript = (plugin) => `require('${PACKAGES}/esbuild').build({
  entryPoints: ['src/main.js'],
  nodePaths: ['${PACKAGES}'],
  outdir: 'dist',
  bundle: true,
  minify: true,
  sourcemap: true,
  plugins: [${plugin ? `require('${PACKAGES}/@sentry/esbuild-plugin').sentryEsbuildPlugin(${JSON.stringify(plugin)})` : ''}],
});`;

const withPlugin = (build, release) =>
  build({ telemetry: false, release: { name: release, deploy: { env: 'production' } } });

const BUILDS = [
  withPlugin,
  withPlugin,
  async (build, release, { cli2 }) => {
    await build();
    await cli2('releases', 'new', release);
    await cli2('sourcemaps', 'inject', 'dist');
    await cli2('sourcemaps', 'upload', '--release', release, 'dist');
    await cli2('releases', 'set-commits', '--local', release);
    await cli2('releases', 'finalize', release);
    await cli2('deploys', 'new', '--release', release, '--env', 'production');
  },
  async (build, release, { cli4 }) => {
    await build();
    await cli4('releases', 'new', release);
    await cli4('sourcemaps', 'inject', 'dist');
    await cli4('sourcemaps', 'upload', '--release', release, 'dist');
    await cli4('releases', 'set-commits', '--local', release);
    await cli4('releases', 'finalize', release);
    await cli4('release', 'deploy', release, 'production');
  },
];

async function openShop(t, { folder, run }) {
  for (const name of ['src', 'dist']) mkdirSync(join(folder, name));
  writeFileSync(
    join(folder, 'dist/index.html'),
    '<button>Pay</button><script src="/main.js"></script>',
  );
  await run('git', 'init');
  await run(
    'git',
    '-c',
    'user.name=Ann Author',
    '-c',
    'user.email=ann@example.com',
    'commit',
    '--allow-empty',
    '-m',
    'Start',
  );
  const shop = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: join(folder, 'dist'),
  });
  const requested = [];
  shop.addHook('onRequest', async ({ url }) => void requested.push(url));
  t.after(() => shop.close());
  return { requested, url: await shop.listen({ host: '127.0.0.1', port: 0 }) };
}

test('builds by the esbuild plugin and by each sentry-cli give one alert with its source', async (t) => {
  ensureChromium();
  await buildWebApp();
  const team = await startBuildTeam(t, {
    now: null,
    jobs: true,
    env: { WATCHPOST_PUBLIC_URL: 'http://localhost:1' },
  });
  const { server, owner, path, ingestKey, alerts, frames } = team;
  // The tools and the SDK come by another address than the public one, as in a private network.
  const dsn = `http://${ingestKey}@${new URL(server.url).host}/1`;
  const tools = startTools(t, team);
  const write = (name, text) => writeFileSync(join(tools.folder, name), text);
  const shop = await openShop(t, tools);
  function build(plugin) {
    write('build.cjs', buildScript(plugin));
    return tools.node('build.cjs');
  }

  for (const [number, ship] of BUILDS.entries()) {
    const release = `web@1.${number}.0`;
    write('src/cart.js', cart(number));
    write('src/main.js', main(dsn, release));
    await ship(build, release, tools);
    await (await openPhone(t, server, { url: shop.url, otherOrigins: [shop.url] })).click('button');

    await eventually(async () =>
      assert.deepEqual(
        (await alerts()).map(({ eventCount }) => eventCount),
        [number + 1],
      ),
    );
    const [top, caller, wrapper] = await frames();
    assert.deepEqual(
      [top.function, top.file, top.line],
      ['total', 'src/cart.js', number + 2],
      release,
    );
    assert.deepEqual([caller.function, caller.inApp, wrapper.inApp], ['checkOut', true, false]);
    assert.equal((await owner.get(`${path}/deploys`)).data[0].release, release);
  }
  assert.deepEqual(
    shop.requested.filter((url) => url.includes('.map')),
    [],
  );
  assert.deepEqual(tablesHolding(await dumpTables(server), 'ann@example.com'), []);

  const page = await openPhone(t, server, { as: owner, path: `alerts/${(await alerts())[0].id}` });
  await see(page, 'src/cart.js:5');
  await see(page, 'return cart.items.length;');
  await see(page, 'after deploy 1.0.0');
});
