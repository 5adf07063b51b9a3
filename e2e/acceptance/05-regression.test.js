import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { openPhone, see, startLiveTeam, tap } from '../support/browser.js';

test('check 5: an alert resolved 3 days ago reopens one step worse', async (t) => {
  const { server, owner, clock, ingest } = await startLiveTeam(t);
  const event = { message: 'Payment failed', severity: 'warning' };
  clock.advance(-3 * DAY);
  const id = await ingest({ ...event, release: '1.0.0' });
  await owner.post(`/alerts/${id}/resolve`);
  clock.advance(3 * DAY);
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  await see(page, 'All clear');

  await ingest({ ...event, release: '1.1.0' });

  const row = page.getByTestId('alert-row');
  await see(row, 'Error');
  await see(row, 'Regressed');
  await see(row, 'since 1.1.0');
  const { status, severity } = await owner.get(`/alerts/${id}`);
  assert.deepEqual([status, severity], ['open', 'error']);
  await row.click();
  await tap(page, 'History', 'radio');
  await see(page, 'Came back in 1.1.0, now error');
});
