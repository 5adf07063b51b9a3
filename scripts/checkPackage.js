import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { createFirstTeam, serveProcess } from '../server/test/support/process.js';
import { ROOT } from './support.js';

// Installs the package outside the checkout, from `tarball` or from `git` (what is committed).

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const SOURCES = {
  tarball(folder) {
    npm(ROOT, 'pack', '--pack-destination', folder);
    return [join(folder, readdirSync(folder)[0])];
  },
  git: () => ['--install-links', `git+${pathToFileURL(ROOT)}`],
};

async function assertServesApp(server) {
  const page = await server.client().get('/app/alerts');
  const script = await server.client().get(/<script src="([^"]+)"/.exec(page)[1]);
  const [font] = /\/app\/assets\/[^"]+\.ttf/.exec(script);
  assert.equal((await fetch(server.url + font)).status, 200);
}

for (const source of process.argv.slice(2)) {
  test(`installed from ${source}, the command serves the app and takes a first alert`, async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'watchpost-install-'));
    npm(folder, 'install', '--global', '--prefix', folder, ...SOURCES[source](folder));
    const server = await serveProcess(
      t,
      { WATCHPOST_DATA_DIR: join(folder, 'data') },
      { cli: join(folder, 'bin/watchpost') },
    );
    t.after(() => rmSync(folder, { recursive: true }));

    await assertServesApp(server);
    const team = await createFirstTeam(server);
    const { alertId } = await server
      .client(team.ingestKey)
      .post('/ingest', { message: 'Disk full' });
    assert.equal((await server.client(team.token).get(`/alerts/${alertId}`)).title, 'Disk full');
    for (const unwanted of [
      'server/test',
      'server/peer-test',
      'rules/test',
      'e2e',
      'app/src',
      'node_modules/expo',
    ]) {
      assert.ok(!existsSync(join(folder, 'lib/node_modules/watchpost', unwanted)), unwanted);
    }
  });
}
