import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startIssuer } from '../server/test/accounts/openIdIssuer.js';
import { auditScreen, fill, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';
import { goOffline } from './support/offline.js';
import { storageFor } from './support/storage.js';

const tapRow = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).last().click();

test('namesakes are told apart, and a removed member keeps their name', async (t) => {
  const { server, owner, path, project, ingest, addMember } = await startLiveTeam(t);
  const developer = await addMember('developer', 'Sam Lee');
  const tester = await addMember('qa', 'sam lee');
  const dana = await addMember('developer', 'Dana Dev');
  const alertId = await ingest({ message: 'Payment failed' });
  await owner.post(`/alerts/${alertId}`, { changes: { assigneeId: dana.id } });
  await dana.post(`/alerts/${alertId}/acknowledge`);
  await owner.delete(`${path}/members/${dana.id}`);
  const item = await owner.post(`/projects/${project.id}/items`, { title: 'Checkout hangs' });
  await tester.post(`/alerts/${alertId}/notes`, { body: 'Seen on staging' });
  const discussed = await developer.post(`/projects/${project.id}/items`, { title: 'Slow cart' });
  await tester.post(`/items/${discussed.id}/comments`, { body: 'Still slow' });
  const page = await openPhone(t, server, { as: owner, path: `alerts/${alertId}` });
  const open = (to) => page.goto(`${server.url}/app/${to}`);
  async function seeBoth() {
    await see(page, 'Sam Lee (Developer)');
    await see(page, 'sam lee (QA)');
  }
  await see(page, 'Acknowledged by Dana Dev');
  await seeNo(page, 'Former member');
  await tap(page, 'History', 'radio');
  await see(page, 'sam lee (QA) wrote');
  await open(`items/${discussed.id}`);
  await see(page, 'Sam Lee (Developer) created this');
  await page.getByTestId('comment').getByText('sam lee (QA)').waitFor();

  await open('members');
  await seeBoth();
  await auditScreen(page, 'members-namesakes');
  await open(`items/${item.id}`);
  await page.getByRole('textbox').last().fill('@sa');
  await seeBoth();
  await open('settings/delete-my-data');
  await tap(page, 'Transfer');
  await seeBoth();
  await tapRow(page, /\(QA\)/);
  await see(page, 'Make sam lee (QA) the owner?');
});

test('a shared invite message can be pasted whole, and a stranger is told that it is spent', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const { url } = await owner.post(`${path}/invites`, { role: 'qa' });
  const page = await openPhone(t, server, { as: await server.signIn('Quinn') });
  await tapRow(page, /invite/i);
  await fill(page, 'Link', `“Join Acme on Watchpost: ${url}.”`);
  await tap(page, 'Open link');
  await tap(page, 'Join as Quinn');
  await see(page, 'You are in Acme');

  const stranger = await openPhone(t, server, { as: await server.signIn('Riley'), url });
  await see(stranger, 'This invite was already used');
  await auditScreen(stranger, 'invite-used');
});

test('a link gives a member no form of the owner’s, and an archived project stays readable', async (t) => {
  const { server, owner, project, addMember } = await startLiveTeam(t);
  const inProject = `/projects/${project.id}`;
  const page = await openPhone(t, server, { as: await addMember('qa') });
  const open = (to) => page.goto(`${server.url}/app/${to}`);
  for (const to of [
    'projects/new',
    'settings/erase-customer',
    `edit-monitor?projectId=${project.id}`,
  ]) {
    await open(to);
    await see(page, 'Only for the owner');
    assert.equal(await page.getByRole('textbox').count(), 0, to);
  }

  await owner.post(`${inProject}/releases`, { version: '4.2.0' });
  const point = await owner.post(`${inProject}/metrics`, {
    name: 'custom',
    customName: 'Build time',
    value: 7,
    unit: 'min',
    day: new Date().toISOString().slice(0, 10),
  });
  await owner.post(`${inProject}/archive`);
  await open(`edit-metric?id=${point.id}`);
  await see(page, 'This project is archived');
  await open(inProject.slice(1));
  await tap(page, 'Metrics');
  await see(page, 'Build time');
  await auditScreen(page, 'metrics-archived');
  await tap(page, 'Back');
  await tap(page, 'Releases');
  await see(page, '4.2.0');
  await auditScreen(page, 'releases-archived');
});

test('time zones are found by the names that their cities have today', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings/workspace' });
  await tapRow(page, /Time zone/);
  const searches = {
    kolkata: 'Asia/Kolkata',
    'são paulo': 'America/Sao Paulo',
    kiev: 'Europe/Kyiv',
    kyiv: 'Europe/Kyiv',
  };
  for (const [typed, name] of Object.entries(searches)) {
    await fill(page, 'Search by city or region', typed);
    await see(page, name);
    await seeNo(page, 'Africa/');
  }
});

test('signing out warns despite a listed session, and claims nothing of devices offline', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  await server.signIn(owner);
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  await tap(page, 'Sign out');
  await see(page, 'Check that another device is still signed in');
  await see(page, 'Sign out anyway');
  await auditScreen(page, 'sign-out-listed');
  await tap(page, 'Cancel');

  await goOffline(page);
  await tap(page, 'Sign out');
  await see(page, 'Signing in again takes a link');
  await seeNo(page, 'no other device');
});

test('a token left with no profile is discarded, and Google links to nobody', async (t) => {
  const issuer = await startIssuer(t);
  const { server, owner } = await startLiveTeam(t, { env: issuer.env });
  const storageState = storageFor(server, { token: owner.token, profile: null });
  const page = await openPhone(t, server, { storageState, otherOrigins: [issuer.url] });
  await see(page, 'Continue with Google');
  assert.equal(await page.evaluate(() => window.localStorage.getItem('watchpost:token')), null);
  await tap(page, 'Continue with Google');
  await see(page, 'Create workspace');
  assert.equal((await owner.get('/me')).hasGoogle, false);
});
