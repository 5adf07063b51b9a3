import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raiseShards, rowOf } from './support/alertRows.js';
import { auditScreen, openPhone, see, startLiveTeam, tap } from './support/browser.js';

async function openMoreForAll(t, team, member) {
  const page = await openPhone(t, team.server, { as: member, path: 'alerts' });
  await see(page, '120 alerts');
  await tap(page, 'Select');
  await tap(page, 'Select all 120');
  await tap(page, 'More');
  return page;
}

test('the owner deletes a selection, but not an alert that got worse meanwhile', async (t) => {
  const team = await startLiveTeam(t);
  await raiseShards(team, 120);
  const page = await openMoreForAll(t, team, team.owner);
  await tap(page, 'Delete');
  await see(page, 'Delete 120 alerts?');
  await auditScreen(page, 'delete-selection');
  await raiseShards(team, 1, { severity: 'critical' });
  await tap(page, 'Delete for good');

  await see(page, '119 alerts deleted, 1 left unchanged');
  await rowOf(page, 'Shard 119 is down').waitFor({ state: 'hidden' });
  const { data } = await team.owner.get(`${team.path}/alerts`);
  assert.deepEqual(
    data.map(({ title }) => title),
    ['Shard 0 is down'],
  );
});
