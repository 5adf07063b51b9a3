import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startAiServer } from '../server/test/support/aiServer.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';
import { addTwoWeeks } from './support/history.js';

test('Insights are shared as a frozen report, which a teammate downloads', async (t) => {
  const team = await startLiveTeam(t);
  const { server, owner } = team;
  await addTwoWeeks(team);
  const teammate = await openPhone(t, server, { as: await team.addMember('qa'), path: 'reports' });
  await see(teammate, 'No reports yet');

  const page = await openPhone(t, server, { as: owner, path: 'insights' });
  const errors = page.getByTestId('figure-errors');
  await see(errors, '45');
  await errors.getByLabel('up, 67%, worse than the period before').waitFor();
  await auditScreen(page, 'insights');
  await tap(page, '30 days', 'radio');
  await see(errors, '72');
  await tap(page, 'Share report');
  await see(page, 'All projects, 30 days');

  await see(teammate, 'Olive Owner');
  await auditScreen(teammate, 'reports');
  await team.ingest({ message: 'After the report' });
  await text(teammate, 'All projects, 30 days').click();
  await see(teammate.getByTestId('figure-errors'), '72');
  await auditScreen(teammate, 'report');
  const downloading = teammate.waitForEvent('download');
  await tap(teammate, 'Download as image');
  const download = await downloading;
  assert.match(download.suggestedFilename(), /^watchpost-report-[\d-]{10}\.png$/);
  const png = await readFile(await download.path());
  assert.ok(png.readUInt32BE(20) > 1500, 'the image is taller than the screen');

  await tap(page, 'Delete report');
  await tap(page, 'Delete');
  await see(errors, '73');
  await see(teammate, 'This report is gone');
});

test('a metric value is typed, drafted by AI, found, edited and deleted', async (t) => {
  const draft = { name: 'custom', customName: 'Build time', value: 12, unit: 'min', daysAgo: 1 };
  const ai = await startAiServer(t, draft);
  const { server, owner, path } = await startLiveTeam(t, { env: ai.env });
  const page = await openPhone(t, server, { as: owner, path: 'metrics' });
  await see(page, 'No values yet');

  await tap(page, 'Add a value');
  await fill(page, 'Value (%)', '99,500');
  await tap(page, 'Save value');
  await see(page, 'Value could be 99500 or 99.500');
  await auditScreen(page, 'metric-entry');
  await fill(page, 'Value (%)', '99,5');
  await tap(page, 'Save value');
  await see(page.getByTestId('metric-row'), '99.5%');

  await tap(page, 'Add a value');
  await fill(page, 'Value (%)', '42');
  await fill(page, 'Describe it in your own words', 'the build took 12 minutes yesterday');
  await tap(page, 'AI assist');
  await see(page, '12 min', { exact: true });
  assert.equal(await page.getByLabel('Value (%)').inputValue(), '42');
  await auditScreen(page, 'metric-draft');
  await tap(page, 'Use this draft');
  await tap(page, 'Replace');
  await tap(page, 'Save value');
  await see(page.getByTestId('metric-row'), 'Build time');
  await auditScreen(page, 'metrics');

  await fill(page, 'Search metrics', 'BUI');
  await seeNo(page, '99.5%');
  await text(page, 'Build time').click();
  await fill(page, 'Value', '9');
  await tap(page, 'Save value');
  const storedValues = async () =>
    (await owner.get(`${path}/metrics`)).data.map(({ value }) => value);
  await eventually(async () => assert.deepEqual(await storedValues(), [99.5, 9]));

  await text(page, '9 min').click();
  await tap(page, 'Delete value');
  await tap(page, 'Delete');
  await see(page, 'Nothing matches');
  await eventually(async () => assert.deepEqual(await storedValues(), [99.5]));
});
