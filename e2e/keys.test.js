import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap } from './support/browser.js';

test('an old key is kept for a time, ended, and its refusals reach the Dashboard', async (t) => {
  const { server, owner, project, source } = await startLiveTeam(t);
  const sendWithOldKey = async () =>
    (await source.send('POST', '/ingest', { message: 'Boom' })).status;
  const page = await openPhone(t, server, { as: owner });
  await page.getByRole('button', { name: /Connect Web/ }).click();
  await tap(page, 'Rotate ingest key');
  await tap(page, 'In 7 days', 'radio');
  await auditScreen(page, 'rotate-key');
  await tap(page.getByRole('dialog'), 'Rotate ingest key');
  await see(page, 'Nothing has used it since the rotation');
  assert.equal(await sendWithOldKey(), 200);
  await see(page, 'It was last used just now');
  await page.getByText('Copy the key now').last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'connect-old-key');

  await tap(page, 'End it now');
  await tap(page, 'End the old key');
  await seeNo(page, 'The old key works until');
  assert.equal(await sendWithOldKey(), 401);
  await see(page.getByTestId('refused-rotated_key'), '1', { exact: true });

  await see(page, 'Copy the key now');
  const { ingestKey } = await owner.post(`/projects/${project.id}/rotate-key`);
  await see(page, 'has since been rotated');
  await seeNo(page, 'Copy the key now');
  await see(page, 'YOUR_INGEST_KEY');

  await tap(page, 'Back');
  await sendWithOldKey();
  await see(page, 'Events for Web are being refused');
  await auditScreen(page, 'dashboard-cut-off');
  await server.client(ingestKey).post('/ingest', { message: 'Boom' });
  await seeNo(page, 'Events for Web are being refused');
});
