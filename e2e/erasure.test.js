import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_LIFETIME } from '../rules/limits.js';
import { eventually } from '../server/test/support/waiting.js';
import { auditScreen, fill, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import {
  comment,
  goOffline,
  goOnline,
  onPost,
  startOnItem,
  storedText,
  untilStored,
} from './support/offline.js';

const untilNotStored = (page, pattern) =>
  eventually(async () => assert.doesNotMatch(await storedText(page), pattern));

test('the owner sees what will change, and a device that was closed drops it too', async (t) => {
  const { server, owner, project, ingest, addMember } = await startLiveTeam(t);
  const title = 'No invoice for betty@example.test';
  const user = { id: 2, email: 'betty@example.test', name: 'Betty Boop', ip: '127.0.0.1' };
  const alertId = await ingest({ message: title, user });
  await ingest({ message: 'ECONNREFUSED 127.0.0.1 over HTTP/2', user });
  const bug = await owner.post(`/projects/${project.id}/items`, { type: 'bug', title, alertId });
  await owner.post(`/items/${bug.id}/comments`, { body: 'Betty Boop paid $2.50 too much' });
  const teammate = await openPhone(t, server, { as: await addMember(), path: `items/${bug.id}` });
  await untilStored(teammate, 'Betty Boop paid');
  await teammate.goto('about:blank');

  const page = await openPhone(t, server, { as: owner, path: 'settings/erase-customer' });
  await fill(page, 'E-mail address or id', '2');
  await tap(page, 'Find customer');
  await see(page, 'What changes in Acme');
  await see(page, 'Events also know them as betty@example.test');
  await see(page, '→ [erased] paid $2.50 too much');
  await auditScreen(page, 'erase-preview');
  await tap(page, 'Erase this customer');
  await see(
    page,
    'Events: 2, alerts: 1, items: 1, comments: 1, entries in counts of customers: 2.',
  );
  await tap(page, 'Erase');
  await see(page, 'What changed in Acme');
  await see(page, '[erased] paid $2.50 too much');
  await seeNo(page, 'betty');
  await auditScreen(page, 'erase-receipt');

  await teammate.goto(`${server.url}/app/settings`);
  await untilNotStored(teammate, /betty/i);
  assert.match(await storedText(teammate), /Acme/);
});

test('what could not be fetched again after an erasure is not kept either', async (t) => {
  const { owner, path, url, page } = await startOnItem(t);
  await owner.post(`${url}/comments`, { body: 'Wrote to betty@example.test' });
  await untilStored(page, 'betty');
  await page.route('**/comments*', (route) => route.abort());

  const { id } = await owner.post(`${path}/erasures`, { identifier: 'betty@example.test' });
  await eventually(() => owner.post(`/erasures/${id}/confirm`));

  await untilNotStored(page, /betty/);
  await page.unroute('**/comments*');
  await untilStored(page, 'Wrote to [erased]');
});

test('deleting my data says whether it happened, also when the call or its reply is lost', async (t) => {
  const { server, owner, source } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings/delete-my-data' });
  async function deleteWith(handle) {
    await onPost(page, '**/me/deletion', handle);
    await tap(page, 'Delete my data');
    await tap(page, 'Delete everything');
  }
  await see(page, 'Acme, which only you are in');

  await deleteWith((route) => route.abort());
  await see(page, 'Nothing was deleted');
  await auditScreen(page, 'delete-account-failed');
  await source.post('/ingest', { message: 'Still listening' });

  await deleteWith((route) => route.fetch().then(() => route.abort()));
  await see(page, 'Your data is deleted');
  assert.equal((await source.send('POST', '/ingest', { message: 'Too late' })).status, 401);
  await untilNotStored(page, /Acme|Olive/);
});

test('an expired session leaves only unsent changes on the device', async (t) => {
  const { clock, page } = await startOnItem(t);
  await untilStored(page, 'Olive Owner');
  await untilStored(page, ':cache');
  await goOffline(page);
  await comment(page, 'Written in time');
  clock.advance(SESSION_LIFETIME + 1);

  await goOnline(page);

  await see(page, 'Your session has expired');
  await untilNotStored(page, /:cache|:choices|Acme/);
  assert.match(await storedText(page), /Written in time/);
});
