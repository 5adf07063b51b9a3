import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAiServer } from '../../server/test/support/aiServer.js';
import { auditScreen, fill, openPhone, see, startLiveTeam, tap } from '../support/browser.js';

const BOX = 'Describe it in your own words';

test('check 12: with the AI service stopped, the message shows and the text is kept', async (t) => {
  const ai = await startAiServer(t);
  const { server, owner } = await startLiveTeam(t, { env: ai.env });
  ai.stop();

  const page = await openPhone(t, server, { as: owner, path: 'edit-item' });
  const typed = { Title: 'Checkout hangs', [BOX]: 'it spins for ever on Safari' };
  for (const [label, value] of Object.entries(typed)) await fill(page, label, value);
  await tap(page, 'AI assist');

  await see(page, 'AI unavailable, fill in manually');
  for (const [label, value] of Object.entries(typed)) {
    assert.equal(await page.getByLabel(label, { exact: true }).inputValue(), value);
  }
  await auditScreen(page, 'ai-unavailable');
});

test('an AI draft fills in an item only once accepted, and is stored only by Save', async (t) => {
  const draft = { title: 'Cart spins', description: 'On Safari.', priority: 'P1', labels: ['web'] };
  const ai = await startAiServer(t, draft);
  const { server, owner, path } = await startLiveTeam(t, { env: ai.env });
  const page = await openPhone(t, server, { as: owner, path: 'edit-item' });
  await fill(page, 'Title', 'My own words');
  await fill(page, BOX, 'it spins for ever on Safari');
  await tap(page, 'AI assist');

  await see(page, draft.title);
  assert.equal(await page.getByLabel('Title', { exact: true }).inputValue(), 'My own words');
  await tap(page, 'Use this draft');
  await tap(page, 'Replace');
  assert.deepEqual((await owner.get(`${path}/items`)).data, []);

  const saved = page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && reply.url().endsWith('/items'),
  );
  await tap(page, 'Save');
  const { title, description, priority, labels, aiDrafted } = await (await saved).json();
  assert.deepEqual({ title, description, priority, labels }, draft);
  assert.equal(aiDrafted, true);
});
