import assert from 'node:assert/strict';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand, scratchSettings, serveProcess } from '../support/process.js';
import { startTeam } from '../support/server.js';

test('a backup taken while the server runs restores whole, and the copy goes on working', async (t) => {
  const { server, owner, path, ingest, ingestKey } = await startTeam(t, { now: null });
  const alertId = await ingest({ message: 'Payment failed' });
  const file = join(server.env.WATCHPOST_DATA_DIR, 'backup.db');

  assert.equal((await runCommand(['backup', file], server.env)).code, 0);
  await ingest({ message: 'After the backup' });
  assert.equal(statSync(file).mode & 0o077, 0);

  const elsewhere = await scratchSettings(t);
  assert.match((await runCommand(['restore', file], elsewhere)).stdout, /Restored \d+ rows/);
  const copy = await serveProcess(t, elsewhere);
  await copy.client(ingestKey).post('/ingest', { message: 'Payment failed' });
  const member = copy.client(owner.token);
  assert.deepEqual(
    (await member.get(`${path}/alerts`)).data.map(({ id }) => id),
    [alertId],
  );
  assert.equal((await member.get(`${path}/alerts?q=paym`)).data.length, 1);
  assert.equal((await member.get(`/alerts/${alertId}/events`)).data.length, 2);
  await copy.kill('SIGTERM');
});

test('nothing is overwritten unasked', async (t) => {
  const { server, owner, path, ingest } = await startTeam(t);
  const file = join(server.env.WATCHPOST_DATA_DIR, 'backup.db');
  await runCommand(['backup', file], server.env);
  await ingest({ message: 'After the backup' });
  const alertCount = async () => (await owner.get(`${path}/alerts`)).data.length;

  assert.match((await runCommand(['backup', file], server.env)).stderr, /exists already/);
  assert.match((await runCommand(['restore', file], server.env)).stderr, /--replace/);
  writeFileSync(`${file}.empty`, '');
  assert.match(
    (await runCommand(['restore', `${file}.empty`, '--replace'], server.env)).stderr,
    /not a Watchpost database/,
  );
  assert.equal(await alertCount(), 1);

  assert.equal((await runCommand(['restore', file, '--replace'], server.env)).code, 0);
  assert.equal(await alertCount(), 0);
});
