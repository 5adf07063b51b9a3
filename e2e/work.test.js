import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  openTab,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';

const choose = (page, name, label) =>
  page.getByRole('combobox', { name, exact: true }).selectOption({ label });

test('a release is planned, and a bug is filed in it, found, verified and deleted', async (t) => {
  const { server, owner, project, path, addMember } = await startLiveTeam(t);
  const dana = await addMember('qa', 'Dana Reyes');
  await owner.post(`/projects/${project.id}/items`, {
    title: 'Totals round down',
    labels: ['cart'],
  });
  const page = await openPhone(t, server, { as: owner, path: 'releases' });

  await tap(page, 'Plan a release');
  await fill(page, 'Version', '1.4');
  await tap(page, 'Save');
  await see(page, 'Version must look like 1.4.0');
  await fill(page, 'Version', 'v1.4.0');
  await auditScreen(page, 'release-edit');
  await tap(page, 'Save');
  await see(page.getByTestId('release-row'), '1.4.0');
  await auditScreen(page, 'releases');

  await openTab(page, 'Work');
  await tap(page, 'New bug');
  await fill(page, 'Title', 'Checkout spins on Safari');
  await auditScreen(page, 'item-edit');
  await fill(page, 'Steps to reproduce', '1. Add a voucher\n2. Pay');
  await choose(page, 'Severity', 'Critical');
  await choose(page, 'Priority', 'P0 · Urgent');
  await choose(page, 'Assignee', 'Dana Reyes');
  await choose(page, 'Release', '1.4.0');
  await fill(page, 'Labels', `safari, ${'x'.repeat(31)}`);
  await tap(page, 'Save');
  await see(page, 'A label must be 1–30 characters');
  await fill(page, 'Labels', 'safari, Safari');
  await tap(page, 'cart', 'checkbox');
  await auditScreen(page, 'item-edit-end');
  await tap(page, 'Save');
  await see(page, '2 bugs');
  await auditScreen(page, 'work');

  await fill(page, 'Search titles and descriptions', 'CHECK');
  await seeNo(page, 'Totals round down');
  await tap(page, 'Clear search');
  await see(page, 'Totals round down');
  await tap(page, 'Filters');
  await tap(page, 'Dana Reyes', 'radio');
  await auditScreen(page, 'work-filters');
  await tap(page, 'Apply filters');
  await seeNo(page, 'Totals round down');
  const [bug] = (await owner.get(`${path}/items?q=checkout`)).data;
  assert.deepEqual(
    [bug.priority, bug.severity, bug.assigneeId, bug.labels],
    ['P0', 'critical', dana.id, ['safari', 'cart']],
  );

  await page.getByTestId('item-row').filter({ hasText: 'Checkout' }).click();
  await see(page, '1.4.0');
  for (const move of ['Start', 'Send to review', 'Mark done', 'Still broken'])
    await tap(page, move);
  await see(page, 'moved it to To do');
  await dana.post(`/items/${bug.id}`, { changes: { status: 'done' } });
  await see(page, 'Verified');
  await auditScreen(page, 'item');
  await tap(page, 'Verified');
  await see(page, 'moved it to Closed');

  await tap(page, 'More');
  await tap(page, 'Delete bug');
  await tap(page, 'Delete');
  await see(page, 'No bugs match');
  await eventually(async () => assert.equal((await owner.get(`${path}/items`)).total, 1));
});

test('a task made offline in Los Angeles is edited, discussed, sent next day and read in Auckland', async (t) => {
  const { server, clock, owner, path } = await startLiveTeam(t);
  const evening = '2027-03-12T18:00:00-08:00';
  const page = await openPhone(t, server, {
    as: owner,
    path: 'work',
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.setFixedTime(evening);
  await tap(page, 'Tasks', 'radio');
  await tap(page, 'Add a task');
  await fill(page, 'Title', 'Renew the certificate');
  await tap(page, 'Due date: No date');
  await page.getByTestId('react-native-paper-dates-day-2027-2-12').waitFor();
  await auditScreen(page, 'calendar');
  await page.getByTestId('react-native-paper-dates-day-2027-2-12').click();

  await server.stop();
  await tap(page, 'Save');
  await page.getByTestId('item-row').click();
  await tap(page, 'Start');
  await page.setViewportSize({ width: 320, height: 640 });
  await fill(page, 'Comment', 'Waiting for the registrar');
  await tap(page, 'Send');
  await see(page.getByTestId('comment'), 'Not sent yet');
  await eventually(async () => {
    const { y, height } = await page.getByTestId('comment').boundingBox();
    assert.ok(y + height < 640, 'the new comment is scrolled into view');
  });
  await auditScreen(page, 'item-unsent');
  clock.set('2027-03-13T08:00:00-08:00');
  await server.start();

  await seeNo(page, 'Not sent yet');
  const [task] = (await owner.get(`${path}/items`)).data;
  assert.deepEqual([task.type, task.status, task.dueDate], ['task', 'in_progress', '2027-03-12']);
  const inAuckland = await openPhone(t, server, {
    as: owner,
    path: `items/${task.id}`,
    timezoneId: 'Pacific/Auckland',
  });
  await see(inAuckland, /^12 Mar( 2027)?$/);
  await see(inAuckland, 'Waiting for the registrar');
});

test('whoever is second to make an alert’s bug is shown the first, and keeps their text', async (t) => {
  const { server, owner, project, ingest, addMember } = await startLiveTeam(t);
  const dana = await addMember('qa', 'Dana Reyes');
  const alertId = await ingest({ message: 'Disk full' });
  const page = await openPhone(t, server, { as: owner, path: `edit-item?alertId=${alertId}` });
  await fill(page, 'Description', 'The log volume filled up');

  const title = 'Rotate the logs';
  const bug = await dana.post(`/projects/${project.id}/items`, { title, alertId });

  await see(page, `This alert already has a bug: “${title}”`);
  await auditScreen(page, 'item-edit-taken');
  await tap(page, 'Add my text as a comment');
  await eventually(async () => {
    const { data } = await dana.get(`/items/${bug.id}/comments`);
    assert.equal(data[0]?.body, 'Disk full\n\nThe log volume filled up');
  });

  await openTab(page, 'Work');
  await text(page, title).click();
  await see(page, 'Linked alert · Open');
  await tap(page, 'Change status');
  await tap(page, 'Done');
  await see(page, 'its alert is still open');
  await auditScreen(page, 'item-resolve-offer');
  await tap(page, 'Resolve the alert');
  await eventually(async () =>
    assert.equal((await dana.get(`/alerts/${alertId}`)).status, 'resolved'),
  );
});

test('a bug that loses the race in the queue can still be saved by itself', async (t) => {
  const { server, owner, project, path, ingest } = await startLiveTeam(t);
  const alertId = await ingest({ message: 'Disk full' });
  const page = await openPhone(t, server, { as: owner, path: `edit-item?alertId=${alertId}` });
  await page.route(
    '**/projects/*/items',
    async (route) => {
      await owner.post(`/projects/${project.id}/items`, { title: 'Rotate the logs', alertId });
      await route.continue();
    },
    { times: 1 },
  );
  await fill(page, 'Description', 'The log volume filled up');
  await tap(page, 'Save');

  await see(page, 'This alert already has a bug: “Rotate the logs”');
  await see(page, 'Open the linked bug');
  await tap(page, 'Save as a separate bug');

  await eventually(async () => {
    const { data } = await owner.get(`${path}/items?q=volume`);
    assert.deepEqual(
      data.map((item) => [item.title, item.alertId]),
      [['Disk full', null]],
    );
  });
});
