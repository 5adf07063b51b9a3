import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../server/test/support/waiting.js';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap } from '../support/browser.js';

test('check 4: a bug created from an alert is linked to it', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest({ message: 'Payment failed' });
  const page = await openPhone(t, server, { as: owner, path: `alerts/${id}` });

  await tap(page, 'Create bug from alert');
  await tap(page, 'Save');

  const bug = await eventually(async () => {
    const { linkedItemId } = await owner.get(`/alerts/${id}`);
    assert.ok(linkedItemId);
    return owner.get(`/items/${linkedItemId}`);
  });
  assert.deepEqual([bug.type, bug.title], ['bug', 'Payment failed']);
  await see(page.getByTestId('item-row'), 'Payment failed');
  await seeNo(page, 'Create bug from alert');
  await auditScreen(page, 'alert-with-bug');
  await page.getByTestId('item-row').click();
  await page.waitForURL(`**/items/${bug.id}`);
});
