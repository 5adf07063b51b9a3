import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPhone, see, startLiveTeam } from '../support/browser.js';

test('check 2: two events with one fingerprint appear live as one alert', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await see(page, 'All clear');

  await ingest({ message: 'Payment failed', fingerprint: 'checkout' });
  await ingest({ message: 'Card declined', fingerprint: 'checkout' });

  const rows = page.getByTestId('alert-row');
  await see(rows, '2 events');
  assert.equal(await rows.count(), 1);
});
