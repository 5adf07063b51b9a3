import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_ALLOWED, startReceiver } from '../server/test/push/support.js';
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

test('an owner adds a chat, tests it, narrows what it hears and removes it', async (t) => {
  const { server, owner, path, ingest } = await startLiveTeam(t, { env: LOOPBACK_ALLOWED });
  await owner.post(`${path}/projects`, { name: 'API' });
  const chat = await startReceiver(t);
  const { host } = new URL(chat.url);
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  for (const words of ['Team channels', 'Add a team channel']) await text(page, words).click();
  await fill(page, 'Address', chat.url);
  await auditScreen(page, 'team-channel-edit');
  await tap(page, 'Add channel');
  await tap(page, `Test ${host}`);
  await see(page, 'Last reached just now');
  await auditScreen(page, 'team-channels');

  await tap(page, `Edit ${host}`);
  await tap(page, 'Critical', 'radio');
  await tap(page, 'Save');
  await see(page, 'Add a team channel');
  await ingest({ message: 'Slow query' });
  await ingest({ message: 'Database down', severity: 'critical' });
  await eventually(() => assert.equal(chat.taken.length, 2));
  assert.match(chat.taken[1].text, /Database down/);

  for (const name of [`Edit ${host}`, 'Remove channel', 'Remove']) await tap(page, name);
  await see(page, 'Add a team channel');
  await seeNo(page, host);
});
