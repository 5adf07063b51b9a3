import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE } from '../../../rules/time.js';
import { tableNamed } from '../../db/catalog.js';
import { listTables } from '../../db/schema.js';
import { unpack } from '../../sources/packing.js';
import { WEEKLY } from '../onCall/support.js';
import { addWebhook, startReceiver } from '../push/support.js';
import { buildAndDeploy } from '../sourceMaps/support.js';
import { eventually } from '../support/waiting.js';

const readable = (_key, value) =>
  value?.type === 'Buffer' ? unpack(Buffer.from(value.data)) : value;

/** Every table's rows as lower-case text, with event bodies inflated. Search words are a table too. */
export async function dumpTables({ ctx }) {
  const dump = [];
  for (const table of await listTables(ctx.engine)) {
    const rows = await ctx.db.selectFrom(table.name).selectAll().execute();
    // A chunk is a piece of an uploaded archive, stored as it came.
    const read = (bytes) => (table.name === 'upload_chunks' ? bytes.toString('latin1') : bytes);
    const withBuffers = rows.map((row) =>
      row.body instanceof Uint8Array ? { ...row, body: read(Buffer.from(row.body)) } : row,
    );
    dump.push({ ...table, rows, text: JSON.stringify(withBuffers, readable).toLowerCase() });
  }
  return dump;
}

export const tablesHolding = (dump, marker) =>
  dump.filter(({ text }) => text.includes(marker.toLowerCase())).map(({ name }) => name);

/** The data folder's files that hold a text, in any letter case, or some bytes. */
export function filesHolding(server, marker) {
  const folder = server.env.WATCHPOST_DATA_DIR;
  const holds = (bytes) =>
    typeof marker === 'string'
      ? bytes.toString('latin1').toLowerCase().includes(marker.toLowerCase())
      : bytes.includes(marker);
  return readdirSync(folder).filter((name) => holds(readFileSync(join(folder, name))));
}

/** On PostgreSQL the data folder is empty, and the database's files are not ours to read. */
export function assertOnDisk(server, marker) {
  if (server.ctx.engine.name === 'sqlite') assert.notDeepEqual(filesHolding(server, marker), []);
}

export async function assertGone(server, markers) {
  const dump = await dumpTables(server);
  for (const marker of markers) {
    if (typeof marker === 'string') assert.deepEqual(tablesHolding(dump, marker), [], marker);
    assert.deepEqual(filesHolding(server, marker), [], String(marker));
  }
}

/** Fails for a table that the test did not fill, so that new features must join `useEverything`. */
export function assertEveryTableUsed(dump) {
  const unused = dump.filter(
    ({ name, rows }) => rows.length === 0 && tableNamed(name).ownedBy.length > 0,
  );
  assert.deepEqual(
    unused.map(({ name }) => name),
    [],
  );
}

const envelope = (type, payload) => `{}\n${JSON.stringify({ type })}\n${JSON.stringify(payload)}\n`;

async function sendFromEverySource({ server, source, ingestKey, ingest }, word) {
  const startsAt = new Date(server.clock.now()).toISOString();
  const session = {
    sid: randomUUID(),
    init: true,
    started: startsAt,
    status: 'crashed',
    attrs: { release: word },
  };
  await server
    .client()
    .post(`/api/1/envelope/?sentry_key=${ingestKey}`, envelope('session', session));
  await source.post('/ingest/alertmanager', {
    alerts: [{ status: 'firing', fingerprint: 'abc', startsAt, labels: { alertname: word } }],
  });
  await source.post('/ingest/metrics', { name: 'custom', customName: word, value: 1, unit: 'x' });
  await source.send('POST', '/ingest', 'not JSON');
  await server.ctx.ingest.saveRefusals();
  return ingest({
    message: `Cannot reach ${word}`,
    stack: `Error: Cannot reach ${word}\n    at connect (/srv/${word}.js:3:9)`,
    eventId: randomUUID(),
    tags: { component: word },
    user: { id: 'regular-customer' },
    release: '1.0.0',
    payload: { word },
  });
}

/** Skips the 50 alerts that it takes to start a flood. */
async function sendIntoFlood({ server, project, ingest }, word) {
  await server.ctx.db
    .updateTable('push_paces')
    .set({ floodsUntil: server.clock.now() + 1 })
    .where('projectId', '=', project.id)
    .execute();
  await ingest({ message: 'One of many', payload: { word } });
}

async function workOn({ project, path }, { user, teammate, word, alertId }) {
  const release = await user.post(`/projects/${project.id}/releases`, { version: `1.0.0-${word}` });
  const item = await user.post(
    `/projects/${project.id}/items`,
    {
      type: 'bug',
      title: `Fix ${word}`,
      labels: [word],
      releaseId: release.id,
      assigneeId: user.id,
      alertId,
    },
    { 'idempotency-key': randomUUID() },
  );
  for (const assignee of [teammate, user])
    await teammate.post(`/items/${item.id}`, { changes: { assigneeId: assignee.id } });
  await user.post(`/items/${item.id}`, { changes: { status: 'done' } });
  await user.post(`/items/${item.id}/comments`, {
    body: `I looked at ${word}`,
    mentions: [teammate.id],
  });
  await teammate.post(`/items/${item.id}/comments`, {
    body: `Thanks @${user.profile.displayName}`,
    mentions: [user.id],
  });
  const report = await user.post(`${path}/reports`, { periodDays: 7 });
  return { item, report };
}

/** Has `user`, who must own the workspace, do all that the product allows. `word` is in all content. */
export async function useEverything(t, team, { user, teammate, word }) {
  const { server, project, path, ingest } = team;
  await user.post('/me/notifications', { minSeverity: 'info', timeZone: 'Europe/Berlin' });
  await user.post('/me/device', { token: randomUUID() });
  await user.post('/me/sign-in-links');
  await user.post(`${path}/opt-outs`, { skippedProjectIds: [], skippedEnvironments: [word] });
  await user.post(`${path}/invites`, { role: 'qa' });
  const leaver = await server.signIn('Lee Leaver');
  const { token } = await user.post(`${path}/invites`, { role: 'qa' });
  await leaver.post(`/invites/${token}/accept`);
  await leaver.post(`${path}/leave`);
  await user.post(`/projects/${project.id}/rotate-key`, { graceHours: 24 });
  await buildAndDeploy(team, user, word);
  const hook = await addWebhook(t, user);
  await user.post(`${path}/rota`, { ...WEEKLY, memberIds: [user.id, teammate.id] });
  const [from, to] = [0, DAY].map((later) => new Date(server.clock.now() + later));
  await user.post(`${path}/rota/overrides`, { userId: user.id, from, to });
  await user.post(`${path}/calendar-feed`);
  await user.post(`${path}/channels`, { kind: 'chat', url: (await startReceiver(t)).url });

  const alertId = await sendFromEverySource(team, word);
  await eventually(() => assert.ok(hook.taken.some(({ alertIds }) => alertIds.includes(alertId))));
  await user.post(`/alerts/${alertId}/acknowledge`);
  const twin = await team.ingest({ message: `Lost touch with ${word}` });
  await user.post(`/alerts/${alertId}/merge`, { ids: [twin] });
  await teammate.post(`/alerts/${alertId}`, { changes: { assigneeId: user.id } });
  await user.post(`/alerts/${alertId}/notes`, { body: `Seen ${word} before` });
  await user.post(`/projects/${project.id}/alerts`, { title: `Raised ${word}`, severity: 'info' });
  await sendIntoFlood(team, word);
  const work = await workOn(team, { user, teammate, word, alertId });

  const monitor = await user.post(`/projects/${project.id}/monitors`, {
    kind: 'heartbeat',
    name: word,
    intervalMinutes: 60,
  });
  await server.client().post(new URL(monitor.pingUrl).pathname);
  for (let round = 0; round < 3; round += 1) {
    await server.runJob('monitors');
    server.clock.advance(MINUTE / 2);
  }
  await user.post(`${path}/erasures`, { identifier: `${word}@example.com` });
  for (const job of ['erasures', 'push', 'push-attempts']) await server.runJob(job);

  // With nothing woken, this alert's push is still owed when the deletion comes, and the
  // deleted alert's events are still to go.
  const { wake } = server.ctx;
  server.ctx.wake = () => {};
  await ingest({ message: `Last ${word}`, severity: 'critical' });
  await user.delete(`/alerts/${await ingest({ message: `Junk ${word}`, severity: 'info' })}`);
  server.ctx.wake = wake;
  // As an upgrade leaves it, until its job has run.
  await server.ctx.db
    .insertInto('backfills')
    .values({ projectId: team.project.id, stage: 'items', until: 0 })
    .execute();
  return { ...work, alertId, hook };
}
