import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { PUSH } from '../../../rules/push.js';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { addWebhook, event, startPagedTeam, titlesOf } from './support.js';

const countsOf = ({ taken }) => taken.map(({ count }) => count);
const FIRST_FIVE = [1, 1, 1, 1, 1];

async function startFloodTeam(t) {
  const team = await startPagedTeam(t);
  const { owner, path, server, settle } = team;
  let made = 0;
  return {
    ...team,
    /** Sends `count` new alerts, and resolves to their ids and `events`. */
    async flood(count, fields, source = team.source) {
      const events = range(count).map(() => ({ ...event(`N${(made += 1)}`), ...fields }));
      const replies = await Promise.all(events.map((one) => source.post('/ingest', one)));
      await settle();
      return Object.assign(
        replies.map(({ alertId }) => alertId),
        { events },
      );
    },
    addProject: async (name) =>
      server.client((await owner.post(`${path}/projects`, { name })).ingestKey),
    countPages: async () =>
      (await server.ctx.db.selectFrom('push_pages').select('userId').execute()).length,
  };
}

const critical = (title) => ({ severity: 'critical', title });

test('a project’s first critical goes at once and by name during another’s flood', async (t) => {
  const { flood, addProject, hook, pass } = await startFloodTeam(t);
  const database = await addProject('Database');
  await flood(120, critical('Timeout'));
  await pass(20 * SECOND);
  await flood(1, critical('Database down'), database);
  assert.deepEqual(titlesOf(hook).slice(5), ['[Critical] Database down']);

  await flood(1, critical('Replica down'), database);
  await pass(40 * SECOND);
  assert.deepEqual(
    hook.taken.slice(6).map(({ title, body }) => [title, ...body.split('\n').sort()]),
    [
      [
        '[Critical] 116 alerts',
        '[Critical] Replica down (Database · production)',
        '[Critical] Timeout × 115 (Web · production)',
      ],
    ],
  );
});

test('a summary names every project, however few lines it has', async (t) => {
  const { flood, addProject, hook, pass } = await startFloodTeam(t);
  await flood(80);
  const names = range(8).map((n) => `Service ${n}`);
  for (const name of names) await flood(2, {}, await addProject(name));
  await pass(MINUTE);

  const { count, body } = hook.taken.at(-1);
  assert.equal(count, 91);
  assert.match(body, /\nand 86 more: .*74 in Web/);
  assert.deepEqual(
    names.filter((name) => !body.includes(name)),
    [],
  );
});

test('a flood that goes on adds a page a minute for each member, and announces every alert', async (t) => {
  const { flood, hook, pass, addMember, countPages, logOf } = await startFloodTeam(t);
  const hooks = [hook, await addWebhook(t, await addMember())];
  let last;
  for (let half = 0; half < 6; half += 1) {
    last = await flood(60, { severity: 'critical' });
    assert.equal((await logOf(last[59])).reason, 'storm');
    await pass(MINUTE / 2);
  }

  assert.equal(await countPages(), 2 * (PUSH.floodFrom + 3));
  for (const one of hooks) assert.deepEqual(countsOf(one), [...FIRST_FIVE, 115, 120, 120]);
  assert.equal((await logOf(last[0])).state, 'sent');

  await pass(2 * MINUTE);
  await flood(2, critical('Calm again'));
  assert.deepEqual(countsOf(hook).slice(8), [1, 1]);
});

test('a flood’s summary and reminders leave out what was dealt with', async (t) => {
  const { flood, hook, pass, owner, logOf } = await startFloodTeam(t);
  const early = await flood(PUSH.floodFrom, { severity: 'critical' });
  const late = await flood(3, critical('Late'));
  await pass(SECOND);
  for (const id of [...early, late[0]]) await owner.post(`/alerts/${id}/resolve`);
  await pass(MINUTE);
  assert.deepEqual(hook.taken.at(-1).alertIds.sort(), late.slice(1).sort());
  assert.equal((await logOf(late[0])).reason, 'resolved');

  await owner.post(`/alerts/${late[1]}/acknowledge`);
  await pass(10 * MINUTE);
  const { kind, title, alertIds } = hook.taken.at(-1);
  assert.deepEqual([kind, title, alertIds], ['reminder', '[Critical] Late', [late[2]]]);

  await owner.post(`/alerts/${late[2]}/acknowledge`);
  await pass(10 * MINUTE);
  assert.equal(hook.taken.length, 7);
});

test('the 10 minutes hold for alerts of a flood that rise, singly or in another flood', async (t) => {
  const { flood, ingestOnly, hook, pass } = await startFloodTeam(t);
  await flood(PUSH.floodFrom);
  const { events } = await flood(70);
  await pass(MINUTE);
  await Promise.all(events.map((one) => ingestOnly({ ...one, severity: 'critical' })));
  await pass(0);
  await pass(10 * MINUTE - 1);
  assert.deepEqual(countsOf(hook), [...FIRST_FIVE, 115]);

  await pass(1);
  await pass(MINUTE);
  const announced = hook.taken.slice(6).flatMap(({ alertIds }) => alertIds);
  assert.deepEqual([announced.length, new Set(announced).size], [70, 70]);
});

test('quiet hours hold a flood, and made-up environments do not split it', async (t) => {
  const { flood, hook, pass, owner, countPages } = await startFloodTeam(t);
  await owner.post('/me/notifications', { quietStart: '09:00', quietEnd: '11:00' });
  await flood(PUSH.floodFrom);
  for (const n of range(10)) await flood(1, { environment: `preview-${n}` });
  assert.deepEqual([hook.taken, await countPages()], [[], PUSH.floodFrom + 1]);

  await pass(HOUR);
  assert.deepEqual(titlesOf(hook), ['[Error] 60 alerts from your quiet hours']);
});

test('a flood too large to read is still counted whole', async (t) => {
  const { server, ingestKey, hook, pass } = await startFloodTeam(t);
  const item = (n) => [{ type: 'event' }, { message: 'Timeout', fingerprint: [`${n}`] }];
  for (const start of range(0, 5100, 100)) {
    const lines = [{}, ...range(start, start + 100).flatMap(item)].map((one) =>
      JSON.stringify(one),
    );
    await server.client().post(`/api/1/envelope/?sentry_key=${ingestKey}`, lines.join('\n'));
  }
  await pass(0);
  await pass(MINUTE);

  assert.deepEqual(countsOf(hook), [...FIRST_FIVE, 5095]);
  assert.equal(hook.taken[5].body, '[Error] Timeout × 5,045+ (Web · production)\nand 50 more');
});
