import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raiseShards, rowOf } from './support/alertRows.js';
import { auditScreen, fill, openPhone, see, startLiveTeam, tap } from './support/browser.js';
import { untilQueueIsEmpty } from './support/offline.js';

async function selectAllOf(t, team, count) {
  const page = await openPhone(t, team.server, { as: team.owner, path: 'alerts' });
  await see(page, `${count} alerts`);
  await tap(page, 'Select');
  await tap(page, `Select all ${count}`);
  await see(page, `${count} selected`);
  return page;
}

const openTitles = async ({ owner, path }) =>
  (await owner.get(`${path}/alerts?status=open`)).data.map(({ title }) => title).sort();

test('an alert that turns critical off screen is left out of a selection', async (t) => {
  const team = await startLiveTeam(t);
  await raiseShards(team, 30);
  const page = await selectAllOf(t, team, 30);
  await raiseShards(team, 1, { severity: 'critical' });
  await see(page, 'Show changes');
  await tap(page, 'Resolve');

  await see(page, '29 alerts resolved, 1 left unchanged');
  await untilQueueIsEmpty(page);
  assert.deepEqual(await openTitles(team), ['Shard 0 is down']);
});

test('alerts that join below the loaded page, or are unmuted, are not selected', async (t) => {
  const team = await startLiveTeam(t);
  const member = await team.addMember();
  const muted = await team.ingest({ message: 'Database is gone', severity: 'critical' });
  await member.post(`/alerts/${muted}/mute`, { hours: 8 });
  await raiseShards(team, 120);
  const page = await selectAllOf(t, team, 120);

  await raiseShards(team, 5, { from: 120, severity: 'info' });
  await see(page, 'Select all 125');
  await member.post(`/alerts/${muted}/unmute`);
  await tap(page, '1 new alert');
  await rowOf(page, 'Database is gone')
    .and(page.getByRole('checkbox', { checked: false }))
    .waitFor();
  await see(page, '120 selected');
  await tap(page, 'Resolve');
  await see(page, 'Resolve 120 alerts?');
  await tap(page, 'Resolve all');

  await see(page, '120 alerts resolved, 6 left unchanged');
  const shards = [120, 121, 122, 123, 124].map((n) => `Shard ${n} is down`);
  assert.deepEqual(await openTitles(team), ['Database is gone', ...shards]);
});

test('a resolve or an acknowledgement is taken back, for one alert or several', async (t) => {
  const team = await startLiveTeam(t);
  const { owner, path } = team;
  const ids = await raiseShards(team, 2);
  await owner.post(`${path}/alerts/bulk`, { action: 'acknowledge', ids });
  const page = await selectAllOf(t, team, 2);
  await auditScreen(page, 'alerts-selected');
  await tap(page, 'More');
  await tap(page, 'Reopen');
  await see(page, '2 alerts reopened');

  await rowOf(page, 'Shard 0').click();
  await tap(page, 'Acknowledge');
  await see(page, 'Acknowledged by you');
  await auditScreen(page, 'alert-acknowledged');
  await tap(page, 'Mute');
  await page.getByText('1 hour').click();
  await see(page, 'Muted until');
  await tap(page, 'Resolve');
  await untilQueueIsEmpty(page);
  await auditScreen(page, 'alert-resolved');
  await tap(page, 'Reopen');
  await tap(page, 'History', 'radio');
  await untilQueueIsEmpty(page);
  await see(page, 'Olive Owner reopened it');
  assert.deepEqual(await openTitles(team), ['Shard 0 is down', 'Shard 1 is down']);
});

test('raising an alert says what really happened', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  async function raise(severity, told) {
    await tap(page, 'Raise an alert');
    await fill(page, 'Title', 'Invoices are late');
    await tap(page, severity, 'radio');
    await tap(page, 'Raise alert');
    await see(page, told);
  }

  await raise('Error', 'Alert raised');
  const [{ id }] = (await owner.get(`${path}/alerts`)).data;
  await owner.post(`/alerts/${id}/mute`, { hours: 8 });
  await raise('Info', 'This alert was muted. It is open again, as Error');
  await owner.post(`/alerts/${id}/resolve`);
  await raise('Info', 'This alert was resolved. It is open again, as Critical');
  await page.context().setOffline(true);
  await raise('Info', 'Not raised yet');
  await page.context().setOffline(false);
  await see(page, 'Added to an alert that is already open, as Critical');
});
