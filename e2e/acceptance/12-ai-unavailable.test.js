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
