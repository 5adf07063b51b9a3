import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { event } from '../push/support.js';
import { startRotaTeam } from './support.js';

const OUTAGE = event('Database down', 'critical');

for (const action of [null, 'acknowledge', 'mute', 'resolve'])
  test(`an unanswered critical escalates in a lesser alert, after ${action ?? 'no action'}`, async (t) => {
    const { owner, ingest, pass, heard, stepsOf } = await startRotaTeam(t);
    const slow = await ingest(event('Slow query'));
    const outage = await ingest(OUTAGE);
    await pass(SECOND);
    if (action) await owner.post(`/alerts/${slow}/${action}`, { hours: 1 });
    heard();

    const { status } = await owner.post(`/alerts/${slow}/merge`, { ids: [outage] });
    await pass(SECOND);
    assert.deepEqual([status, heard()], ['open', []]);

    await pass(5 * MINUTE);
    assert.deepEqual(heard(), ['ben']);
    await pass(5 * MINUTE);
    assert.deepEqual(heard(), ['owner', 'ana', 'cy']);
    assert.equal((await stepsOf(slow)).length, 3);
  });

test('a critical that is merged before its first push still has it, once', async (t) => {
  const { owner, ingest, ingestOnly, settle, heard } = await startRotaTeam(t);
  const slow = await ingest(event('Slow query'));
  heard();

  await owner.post(`/alerts/${slow}/merge`, { ids: [await ingestOnly(OUTAGE)] });
  await settle();

  assert.deepEqual(heard(), ['ana']);
});

test('merging into a critical that somebody has taken answers the other', async (t) => {
  const { owner, ingest, pass, heard } = await startRotaTeam(t);
  const taken = await ingest(OUTAGE);
  const twin = await ingest(event('No database', 'critical'));
  await owner.post(`/alerts/${taken}/acknowledge`);
  heard();

  const { status } = await owner.post(`/alerts/${taken}/merge`, { ids: [twin] });
  await pass(30 * MINUTE);

  assert.deepEqual([status, heard()], ['acknowledged', []]);
});
