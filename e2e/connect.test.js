import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  auditScreen,
  openPhone,
  see,
  seeNo,
  startLiveServer,
  startLiveTeam,
  tap,
} from './support/browser.js';

test('from waiting for the first event to a test event, a new key and refusals', async (t) => {
  const { server, owner, project, source } = await startLiveTeam(t);
  const page = await openPhone(t, server, {
    as: owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('button', { name: /Connect Web/ }).click();
  await see(page, 'YOUR_INGEST_KEY');
  await see(page, 'Waiting for the first event');
  await auditScreen(page, 'connect-waiting');

  await tap(page, 'Rotate ingest key');
  await tap(page.getByRole('dialog'), 'Rotate ingest key');
  const key = await page.getByTestId('Ingest key').last().textContent();
  await seeNo(page, 'YOUR_INGEST_KEY');
  assert.equal((await source.send('POST', '/ingest', { message: 'Old key' })).status, 401);
  await auditScreen(page, 'connect-key');

  await tap(page, 'Alertmanager', 'radio');
  await tap(page, 'Copy Receiver');
  const copied = await page.evaluate(() => window.navigator.clipboard.readText());
  assert.ok(copied.includes(`credentials: '${key}'`));
  await see(page.getByTestId('refused-rotated_key'), '1', { exact: true });
  await page.getByText('Monitors', { exact: true }).scrollIntoViewIfNeeded();
  await auditScreen(page, 'connect-snippet');

  await server.client(key).send('POST', '/ingest', { message: 'x'.repeat(2 ** 20) });
  await server.client(key).send('POST', '/ingest', 'not JSON');
  await see(page.getByTestId('refused-too_large'), '1', { exact: true });
  await tap(page, 'Send a test event');
  await see(page, 'Last event just now');
  await auditScreen(page, 'connect-refusals');

  await tap(page, 'Back');
  await see(page, 'I have saved the key');
  await auditScreen(page, 'connect-card');
  await tap(page, 'I have saved the key');
  await seeNo(page, 'Connect Web');

  await page.goto(`${server.url}/app/projects/${project.id}/connect`);
  await see(page, 'YOUR_INGEST_KEY');
  const stored = await page.evaluate(() => JSON.stringify(window.localStorage));
  assert.ok(!stored.includes(key));
});

test('a member who is not the owner can test, but not rotate', async (t) => {
  const server = await startLiveServer(t);
  const { project, addMember } = await server.createTeam({
    projectName: 'Customer-facing checkout and payments gateway (Europe West)',
  });
  const page = await openPhone(t, server, {
    as: await addMember('qa'),
    path: `projects/${project.id}/connect`,
    viewport: { width: 320, height: 640 },
  });
  await see(page, 'Ask the owner for it');
  assert.equal(await page.getByRole('button', { name: 'Rotate' }).count(), 0);
  await auditScreen(page, 'connect-narrow');

  await tap(page, 'Send a test event');
  await tap(page, 'View');
  await see(page, 'Nothing is broken');
});
