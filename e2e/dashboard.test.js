import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
} from './support/browser.js';
import { addTwoWeeks } from './support/history.js';

const button = (page, name) => page.getByRole('button', { name }).waitFor();

test('the Dashboard is live, and each number opens the list that it counts', async (t) => {
  const team = await startLiveTeam(t);
  const { server, owner, path, project } = team;
  await addTwoWeeks(team);
  const api = await owner.post(`${path}/projects`, { name: 'Billing API' });
  const release = await owner.post(`/projects/${project.id}/releases`, { version: '2.4.0' });
  for (const status of ['in_progress', 'done']) {
    const task = { type: 'task', title: `Task ${status}`, status, releaseId: release.id };
    await owner.post(`/projects/${project.id}/items`, task);
  }
  const page = await openPhone(t, server, { as: owner });
  await button(page, 'Open alerts: 1');
  await button(page, 'Next release: 2.4.0, 50% done');

  await server
    .client(api.ingestKey)
    .post('/ingest', { message: 'Ledger down', severity: 'critical' });
  await button(page, 'Errors, last 7 days: 46, 15 today');
  const lines = page.getByTestId('project-health');
  await see(lines.first(), 'Billing API');
  await see(lines.last(), '14 today, usually 4');
  await auditScreen(page, 'dashboard');
  await lines.last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'dashboard-health');

  async function assertOpens(card, rowId, count) {
    await openTab(page, 'Dashboard');
    await tap(page, `${card}: ${count}`);
    const rows = page.getByTestId(rowId).filter({ visible: true });
    await eventually(async () => assert.equal(await rows.count(), count, card));
  }
  await assertOpens('Open alerts, Critical', 'alert-row', 1);
  await assertOpens('Open alerts', 'alert-row', 2);
  await assertOpens('Open bugs, P1', 'item-row', 4);
  await assertOpens('Tasks in progress', 'item-row', 1);

  await openTab(page, 'Dashboard');
  await tap(page, 'Billing API', 'radio');
  await see(page, 'No releases');
  await assertOpens('Open alerts', 'alert-row', 1);

  await openTab(page, 'Dashboard');
  await owner.post(`/projects/${api.id}/archive`);
  await button(page, 'Open bugs: 7');
  await seeNo(page.getByRole('radiogroup', { name: 'Project' }), 'Billing API');
  await owner.post(`/projects/${project.id}/archive`);
  await see(page, 'No projects yet');
  await auditScreen(page, 'dashboard-no-projects');
  await tap(page, 'Create a project');
  await see(page, 'Project name');
});
