import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fill, openPhone, see, startLiveTeam, tap } from './support/browser.js';
import { loseNextReply } from './support/lostReply.js';

const UNREACHABLE = 'The server cannot be reached';

async function tapTwiceLosingTheFirst(page, pattern, button) {
  await loseNextReply(page, pattern);
  await tap(page, button);
  await see(page, UNREACHABLE);
  await tap(page, button);
}

const shown = (page, what) => page.getByTestId(what).filter({ visible: true }).last().textContent();

test('a retry makes no second record, and shows the secret that the first reply held', async (t) => {
  const env = { WATCHPOST_OUTBOUND_ALLOW: '127.0.0.1' };
  const { server, owner, project } = await startLiveTeam(t, { env });
  const open = (path) => page.goto(`${server.url}/app/${path}`);
  const statusWith = async (key) =>
    (await server.client(key).send('POST', '/ingest', { message: 'Hello' })).status;
  const page = await openPhone(t, server, { as: owner, path: `projects/${project.id}/connect` });

  await tap(page, 'Rotate ingest key');
  await tapTwiceLosingTheFirst(page, '**/rotate-key', 'Rotate ingest key');
  assert.equal(await statusWith(await shown(page, 'Ingest key')), 200);
  assert.equal((await owner.get(`/projects/${project.id}`)).keyVersion, 2);

  await open(`edit-monitor?projectId=${project.id}`);
  await fill(page, 'Name', 'Nightly backup');
  await tapTwiceLosingTheFirst(page, '**/monitors', 'Create monitor');
  await server.client().post(new URL(await shown(page, 'Heartbeat URL')).pathname);
  assert.equal((await owner.get(`/projects/${project.id}/monitors`)).data.length, 1);

  await open('settings/notifications/new-channel');
  await tap(page, 'Webhook', 'radio');
  await page.getByRole('textbox').first().fill(`${server.url}/hook`);
  await tapTwiceLosingTheFirst(page, '**/me/channels', 'Add channel');
  await see(page, 'whsec_');

  await open('workspaces/new');
  await fill(page, 'Workspace name', 'Globex');
  await page.getByRole('textbox').last().fill('Shop');
  await tapTwiceLosingTheFirst(page, '**/workspaces', 'Create workspace');
  assert.equal(await statusWith(await shown(page, 'Ingest key')), 200);
  assert.equal((await owner.get('/workspaces')).data.length, 2);
});

test('a sign-up whose reply was lost is finished by a retry, or by opening the app again', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const comebacks = {
    Quinn: (page) => tap(page, 'Create account and join'),
    Riley: (page) => page.reload(),
  };
  for (const [name, comeBack] of Object.entries(comebacks)) {
    const { url } = await owner.post(`${path}/invites`, { role: 'qa' });
    const page = await openPhone(t, server, { url });
    await fill(page, 'Your name', name);
    await loseNextReply(page, '**/auth/invite');
    await tap(page, 'Create account and join');
    await see(page, UNREACHABLE);
    await comeBack(page);
    await see(page, 'You are in Acme');
    assert.doesNotMatch(await page.evaluate(() => JSON.stringify(window.localStorage)), /Recovery/);
  }
  const names = (await owner.get(`${path}/members`)).data.map(({ displayName }) => displayName);
  assert.deepEqual(names, ['Olive Owner', 'Quinn', 'Riley']);
});
