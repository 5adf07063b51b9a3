// Uses every feature, and keeps the rows and the API's answers in releases/, for later versions to
// be held against. scripts/recordRelease.js runs it on each engine.
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { version } from '../../core/product.js';
import { assertEveryTableUsed, dumpTables, useEverything } from '../deletion/support.js';
import { LOOPBACK_ALLOWED } from '../push/support.js';
import { startTeam } from '../support/server.js';

const PUBLIC_URL = 'https://watchpost.example.com';

const SAMPLE_EVENT = {
  message: 'Zahlung 4711 läuft nicht 💥',
  stack:
    'Error: declined\n    at charge (/srv/shop/pay.js:12:9)\n    at main (/srv/shop/app.js:3:1)',
  environment: 'staging',
  tags: { region: 'eu' },
  user: { id: 'cus_5821', email: 'betty@example.test' },
};

const SDK_EVENTS = [
  { logentry: { message: 'Cart of %s expired', params: ['ana'] }, release: 'web@2.4.0' },
  {
    transaction: 'POST /checkout',
    release: 'web@2.4.0',
    user: { id: '77', email: 'omar@example.test' },
    exception: {
      values: [
        {
          type: 'AxiosError',
          value: 'Request failed with status code 401',
          stacktrace: {
            frames: [{ function: 'pay', filename: '/srv/shop/pay.js', lineno: 8, in_app: true }],
          },
        },
      ],
    },
  },
];

function pathsToRead(routeTable, dump, workspacePath) {
  const idsIn = (table) => dump.find(({ name }) => name === table)?.rows.map(({ id }) => id) ?? [];
  const reads = routeTable
    .filter(({ method }) => method.includes('GET'))
    .flatMap(({ url }) => {
      const [, kind] = url.split('/');
      if (kind === 'me') return url;
      // A route's first part names the table whose ids it takes.
      return url.includes(':id') ? idsIn(kind).map((id) => url.replace(':id', id)) : [];
    });
  const filtered = ['alerts?q=zahl', 'alerts?status=open', 'items?q=fix', 'items?status=done'];
  return [...reads, ...filtered.map((query) => `${workspacePath}/${query}`)];
}

const withBase64 = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof Uint8Array ? { base64: Buffer.from(value).toString('base64') } : value,
    ]),
  );

test(`record ${version}`, async (t) => {
  const team = await startTeam(t, {
    env: { ...LOOPBACK_ALLOWED, WATCHPOST_PUBLIC_URL: PUBLIC_URL },
  });
  const { server, clock, owner, path, ingest, ingestKey } = team;
  const event = { ...SAMPLE_EVENT, eventId: crypto.randomUUID() };
  const alertId = await ingest(event);
  clock.advance(26 * HOUR);
  await ingest(SAMPLE_EVENT);
  for (const sdkEvent of SDK_EVENTS)
    await server.client().post(`/api/1/store/?sentry_key=${ingestKey}`, sdkEvent);
  await owner.post(`/alerts/${await ingest({ message: 'Mended' })}/resolve`);
  await owner.post(`/alerts/${await ingest({ message: 'Noisy' })}/mute`, { hours: 8 });
  await useEverything(t, team, { user: owner, teammate: await team.addMember(), word: 'walnut' });
  await server.runJob('push-attempts');

  const dump = await dumpTables(server);
  assertEveryTableUsed(dump);
  const applied = await server.ctx.db.selectFrom('kysely_migration').select('name').execute();
  const lines = [
    {
      migrations: applied.map(({ name }) => name),
      now: new Date(clock.now()),
      publicUrl: PUBLIC_URL,
      token: owner.token,
      ingestKey,
      sent: { event, alertId },
    },
    ...dump.flatMap(({ name, rows }) => rows.map((row) => ({ table: name, row: withBase64(row) }))),
  ];
  for (const read of pathsToRead(server.routeTable, dump, path))
    lines.push({ read, answer: await owner.get(read) });
  writeFileSync(
    new URL(`releases/${version}-${server.ctx.engine.name}.jsonl`, import.meta.url),
    lines.map((line) => `${JSON.stringify(line)}\n`).join(''),
    { flag: 'wx' },
  );
});
