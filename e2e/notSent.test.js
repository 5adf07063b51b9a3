import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import {
  comment,
  editItem,
  goOffline,
  goOnline,
  onPost,
  startOnItem,
  untilQueueIsEmpty,
  untilStored,
} from './support/offline.js';

const cards = (page) => page.getByTestId('unsent-write').filter({ visible: true });

/** Opens Work, goes offline, and files a bug that it then opens. `before` fills in more. */
async function fileOffline(t, { server, owner }, before) {
  const page = await openPhone(t, server, { as: owner, path: 'work' });
  await untilStored(page, '/items');
  await goOffline(page);
  await tap(page, 'New bug');
  await fill(page, 'Title', 'Found on the train');
  await before?.(page);
  await tap(page, 'Save');
  await page.getByTestId('item-row').click();
  return page;
}

test('one Retry sends a refused bug as its author left it, with nobody else blamed', async (t) => {
  const team = await startLiveTeam(t);
  const { owner, project, path } = team;
  const page = await fileOffline(t, team);
  await editItem(page, { title: 'First name', priority: 'P2' });
  await tap(page, 'Start');
  await tap(page, 'Send to review');
  await editItem(page, { title: 'Second name', priority: 'P2' });
  await see(page, '5 waiting');
  await owner.post(`/projects/${project.id}/archive`);
  await goOnline(page);
  await see(page, 'This item was not sent');
  await auditScreen(page, 'item-refused');

  await owner.post(`/projects/${project.id}/restore`);
  await tap(page, '5 not sent');
  await tap(page, 'Retry');
  await see(page, 'Everything is sent');
  const [{ title, status }] = (await owner.get(`${path}/items`)).data;
  assert.deepEqual([title, status], ['Second name', 'in_review']);
});

test('a bug that is refused for its assignee is edited and sent, with its comment', async (t) => {
  const team = await startLiveTeam(t);
  const { owner, path } = team;
  const dana = await team.addMember('qa', 'Dana Reyes');
  const assign = (page, label) =>
    page.getByLabel('Assignee', { exact: true }).selectOption({ label });
  const page = await fileOffline(t, team, (form) => assign(form, 'Dana Reyes'));
  await tap(page, 'Start');
  await comment(page, 'In a tunnel');
  await owner.delete(`${path}/members/${dana.id}`);
  await goOnline(page);

  await tap(page, '3 not sent');
  await auditScreen(page, 'not-sent-create');
  await tap(page, 'Edit');
  await assign(page, 'Unassigned');
  await tap(page, 'Send');
  await see(page, 'Everything is sent');
  const [{ id, status, assigneeId }] = (await owner.get(`${path}/items`)).data;
  assert.deepEqual([status, assigneeId], ['in_progress', null]);
  assert.equal((await owner.get(`/items/${id}/comments`)).data[0].body, 'In a tunnel');
});

test('an item whose release was refused is edited and sent in another', async (t) => {
  const { server, owner, project, path } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'releases' });
  await tap(page, 'Plan a release');
  await goOffline(page);
  await fill(page, 'Version', '1.4.0');
  await tap(page, 'Save');
  await page.getByTestId('release-row').click();
  await tap(page, 'Add item');
  await fill(page, 'Title', 'Write the notes');
  await tap(page, 'Save');
  await see(page, '2 waiting');
  const theirs = await owner.post(`/projects/${project.id}/releases`, { version: '1.4.0' });
  await goOnline(page);

  await tap(page, '2 not sent');
  await tap(cards(page).last(), 'Edit');
  await page.getByRole('combobox', { name: 'Release' }).selectOption(theirs.id);
  await tap(page, 'Send');
  await eventually(async () =>
    assert.equal((await owner.get(`${path}/items`)).data[0]?.releaseId, theirs.id),
  );
});

test('discarding a waiting bug takes its comments with it', async (t) => {
  const page = await fileOffline(t, await startLiveTeam(t));
  await comment(page, 'In a tunnel');
  await tap(page, '2 waiting');
  await tap(cards(page).first(), 'Discard');
  await see(page, 'It and 1 later change to it will not be sent');
  await tap(page.getByRole('dialog'), 'Discard');
  await see(page, 'Everything is sent');
});

test('a status that was passed is not offered again, and a delete spares a teammate’s edit', async (t) => {
  const { page, owner, url, addMember } = await startOnItem(t);
  const teammate = await addMember();
  const sheet = page.getByRole('dialog');
  await goOffline(page);
  await tap(page, 'Start');
  await teammate.post(url, { changes: { status: 'done' } });
  await goOnline(page);
  await see(sheet, 'it can only move on or go back to To do');
  await seeNo(sheet, 'Reapply', { exact: true });
  await tap(sheet, 'Keep theirs');
  await see(page, 'Verified');

  await goOffline(page);
  await tap(page, 'More');
  await tap(page, 'Delete bug');
  await tap(page, 'Delete');
  await untilStored(page, 'seenUpdatedAt');
  await teammate.post(url, { changes: { description: 'The cause is the voucher' } });
  await goOnline(page);
  await see(sheet, 'Someone else has changed this bug since you saw it');
  assert.equal((await owner.send('GET', url)).status, 200);
  await tap(sheet, 'Delete anyway');
  await eventually(async () => assert.equal((await owner.send('GET', url)).status, 404));
});

test('Discard on a hanging link ends the retries, and does not say that it was sent', async (t) => {
  const { page, server, comments } = await startOnItem(t);
  const hung = [];
  await onPost(page, '**/comments', (route) => hung.push(route));
  await comment(page, 'Never mind');
  await page.goto(`${server.url}/app/not-sent`);
  await eventually(() => assert.equal(hung.length, 2));
  await tap(page, 'Discard');
  await tap(page.getByRole('dialog'), 'Discard');
  await see(page, 'It will not be sent again, but it was on its way and may still arrive');
  await untilQueueIsEmpty(page);
  assert.deepEqual(await comments(), []);
});
