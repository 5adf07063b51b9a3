import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';

const thrown = (message) => ({ message, stack: 'Error\n    at upload (/srv/files.js:3:1)' });
const DISK = thrown("Disk full writing '/srv/in/a.png'");
const QUOTA = thrown('Quota exceeded');

const rowsOf = (page) => page.getByTestId('alert-row');

async function chooseToMerge(page, ...titles) {
  await tap(page, 'Select');
  for (const hasText of titles) await rowsOf(page).filter({ hasText }).click();
  await tap(page, 'More');
  await tap(page, 'Merge');
}

test('two alerts are merged, the next event of each joins one row, and a part is split off', async (t) => {
  const { server, owner, path, ingest } = await startLiveTeam(t);
  const [disk, quota] = [await ingest(DISK), await ingest(QUOTA)];
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  const watcher = await openPhone(t, server, { as: owner, path: `alerts/${quota}` });
  await see(watcher, 'Quota exceeded');

  await chooseToMerge(page, 'Disk full', 'Quota');
  await see(page, 'Merge 2 alerts');
  await auditScreen(page, 'alerts-merge');
  await page.getByRole('dialog').getByText('Disk full').click();
  await seeNo(page, 'Quota exceeded');
  await eventually(async () => assert.equal((await owner.get(`${path}/alerts`)).total, 1), 20_000);
  await see(watcher, 'Disk full');
  assert.ok(watcher.url().endsWith(disk));

  await ingest(DISK);
  await ingest(QUOTA);
  await see(rowsOf(page), '4 events');
  assert.equal(await rowsOf(page).count(), 1);

  const byOldLink = await openPhone(t, server, { as: owner, path: `alerts/${quota}` });
  await tap(byOldLink, 'Why these events are together');
  await see(byOldLink, 'Disk full writing <*>');
  await see(byOldLink, 'files upload');
  await auditScreen(byOldLink, 'alert-why-together');
  await tap(byOldLink, 'Close');
  await auditScreen(byOldLink, 'alert-merged');
  await tap(byOldLink, 'Split');
  await tap(byOldLink, 'Split off');
  await see(byOldLink, 'Split off since');
  await ingest(QUOTA);
  await see(page, 'Quota exceeded');
});

test('alerts of two environments are refused before anything is sent', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  await ingest(DISK);
  await ingest({ ...QUOTA, environment: 'staging' });
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await chooseToMerge(page, 'Disk full', 'Quota');
  await see(page, 'Only alerts of one environment can be merged.');
});
