import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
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

const storedText = (page) => page.evaluate(() => JSON.stringify({ ...window.localStorage }));

test('an owner hands over the team and is forgotten, on every device and screen', async (t) => {
  const { server, owner, project, addMember } = await startLiveTeam(t);
  const heir = await addMember('developer', 'Hana Heir');
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Check the cart' });
  await owner.post(`/items/${item.id}/comments`, { body: 'Looks fine to me' });
  const watching = await openPhone(t, server, { as: heir, path: `items/${item.id}` });
  const otherDevice = await openPhone(t, server, { as: await server.signIn(owner) });
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  await see(watching, 'Olive Owner');
  await eventually(async () => assert.match(await storedText(otherDevice), /Acme/));

  await text(page, 'Delete my data').click();
  await see(page, 'First, hand over your teams');
  await auditScreen(page, 'delete-account');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    text(page, 'Export my data').click(),
  ]);
  assert.equal(
    JSON.parse(readFileSync(await download.path())).comments[0].body,
    'Looks fine to me',
  );
  await tap(page, 'Transfer');
  await text(page, 'Hana Heir').click();
  await tap(page, 'Transfer ownership');
  await seeNo(page, 'First, hand over your teams');
  await tap(page, 'Delete my data');
  await tap(page, 'Delete everything');

  await see(page, 'The empty account is gone by');
  await auditScreen(page, 'delete-receipt');
  await see(watching, 'Former member');
  await seeNo(watching, 'Olive Owner');
  await see(otherDevice, 'Continue with Google');
  for (const device of [page, otherDevice]) {
    await eventually(async () =>
      assert.doesNotMatch(await storedText(device), /Acme|Olive|watchpost:token/),
    );
  }
});

test('a solo user deletes workspace and account in one flow', async (t) => {
  const { server, owner, source } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings/delete-my-data' });

  await see(page, 'Acme, which only you are in');
  await tap(page, 'Delete my data');
  await tap(page, 'Delete everything');

  await see(page, 'Your data is deleted');
  assert.equal((await source.send('POST', '/ingest', { message: 'Too late' })).status, 401);
  await tap(page, 'Done');
  await see(page, 'Continue with Google');
});

test('an owner erases a customer, then deletes a project and the workspace by name', async (t) => {
  const { server, owner, path, ingest, addMember } = await startLiveTeam(t);
  await ingest({ message: 'No card for wilhelmina@buyer.example' });
  const spare = await owner.post(`${path}/projects`, { name: 'Spare' });
  const member = await openPhone(t, server, { as: await addMember(), path: 'alerts' });
  const page = await openPhone(t, server, { as: owner, path: 'settings/erase-customer' });
  await see(member, 'wilhelmina');

  await fill(page, 'E-mail address or id', 'Wilhelmina@buyer.example');
  await tap(page, 'Find customer');
  await see(page, 'What changes in Acme');
  await auditScreen(page, 'erase-customer');
  await tap(page, 'Erase this customer');
  await tap(page, 'Erase');
  await see(page, 'was erased from Acme');
  await see(member, 'No card for [erased]');

  await page.goto(`${server.url}/app/projects/${spare.id}/delete`);
  await fill(page, 'Name of the project', 'Spare');
  await auditScreen(page, 'delete-project');
  await tap(page, 'Delete project');
  await see(page, 'Spare was deleted');

  await page.goto(`${server.url}/app/settings/delete-workspace`);
  await fill(page, 'Name of the workspace', 'Acne');
  await tap(page, 'Delete workspace');
  await see(page, 'Type “Acme” to delete it');
  await auditScreen(page, 'delete-workspace');
  await fill(page, 'Name of the workspace', 'acme ');
  await tap(page, 'Delete workspace');

  await see(page, 'Create a workspace');
  await see(member, 'Create a workspace');
  await eventually(async () => assert.doesNotMatch(await storedText(member), /No card|Acme/));
});
