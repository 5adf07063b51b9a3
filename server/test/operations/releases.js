import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { copyDatabase } from '../../db/copy.js';
import { migrate, shippedMigrations } from '../../db/migrate.js';
import { withEngine } from '../../db/open.js';
import { listTables } from '../../db/schema.js';
import { IN_MEMORY } from '../../db/sqlite/engine.js';
import { inspect } from '../support/database.js';

const FOLDER = new URL('releases/', import.meta.url);

/** What recordRelease.js kept of each released version. */
export const releases = readdirSync(FOLDER).map((name) => {
  const [heading, ...lines] = readFileSync(new URL(name, FOLDER), 'utf8')
    .trim()
    .split('\n')
    .map((line) =>
      JSON.parse(line, (_key, value) =>
        value?.base64 ? Buffer.from(value.base64, 'base64') : value,
      ),
    );
  return {
    ...heading,
    version: name.replace('.jsonl', ''),
    rows: lines.filter(({ table }) => table),
    reads: lines.filter(({ read }) => read),
  };
});

/** Makes an empty database, of either engine, just as that release left it. */
export async function loadRelease({ migrations, rows }, env) {
  const steps = (await shippedMigrations()).filter(({ name }) => migrations.includes(name));
  await withEngine({ file: IN_MEMORY }, null, async (source) => {
    await migrate(source, steps);
    for (const { name } of await listTables(source)) await source.db.deleteFrom(name).execute();
    for (const { table, row } of rows) await source.db.insertInto(table).values(row).execute();
    await inspect(env, async (target) => {
      await migrate(target, steps);
      await copyDatabase(source, target);
    });
  });
}

/** `answer` without the fields that `recorded` lacks, since a later version may add some. */
function knownPart(answer, recorded) {
  if ([answer, recorded].some((value) => value === null || typeof value !== 'object'))
    return answer;
  if (Array.isArray(answer)) return answer.map((one, index) => knownPart(one, recorded[index]));
  return Object.fromEntries(
    Object.keys(recorded).map((key) => [key, knownPart(answer[key], recorded[key])]),
  );
}

/** Up to 1.1.0, Insights compared these counts with a zero for the week before anything was watched. */
function corrected(read, answer) {
  if (!read.endsWith('/insights')) return answer;
  const noTrend = (name) => [name, { ...answer[name], previous: null, trend: null }];
  return { ...answer, ...Object.fromEntries(['errors', 'bugsOpened', 'bugsClosed'].map(noTrend)) };
}

/** The server answers as the release did, and takes up the release's alerts where it left them. */
export async function assertWhole(server, { token, ingestKey, reads, sent }) {
  const owner = server.client(token);
  for (const { read, answer } of reads)
    assert.deepEqual(
      { [read]: knownPart(await owner.get(read), answer) },
      { [read]: corrected(read, answer) },
    );

  const count = async () => (await owner.get(`/alerts/${sent.alertId}`)).eventCount;
  const before = await count();
  for (const event of [sent.event, { ...sent.event, eventId: crypto.randomUUID() }])
    assert.equal((await server.client(ingestKey).post('/ingest', event)).alertId, sent.alertId);
  assert.equal(await count(), before + 1);
}

/** Options for `startServer` that put it where and when the release was. */
export const settingOf = ({ now, publicUrl }) => ({
  now,
  env: { WATCHPOST_PUBLIC_URL: publicUrl },
});
