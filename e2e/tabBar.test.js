import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import { openPhone, see, startLiveTeam } from './support/browser.js';

test('tabs keep whole labels on a small phone, and stay under the content on a tablet', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, viewport: { width: 320, height: 568 } });
  const tabs = page.getByRole('tablist').last();
  await see(tabs, 'Dashboard');
  const cutLabels = await tabs.getByText(/^[A-Z][a-z]+$/).evaluateAll(async (labels) => {
    await labels[0].ownerDocument.fonts.ready;
    return labels
      .filter((label) => label.scrollWidth > label.clientWidth)
      .map((label) => label.textContent);
  });
  assert.deepEqual(cutLabels, []);

  await page.setViewportSize({ width: 1200, height: 800 });
  await eventually(async () => {
    const { x, width } = await tabs.boundingBox();
    assert.deepEqual({ x, width }, { x: 240, width: 720 });
  });
});
