import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

test('the JSON route reads a user, however it is spelt, and keeps their other details', async (t) => {
  const { owner, ingest } = await startTeam(t);
  const nobody = { id: null, email: null, username: null, ip: null };
  const cases = [
    [
      { user: { id: 2, email: 'ann@x.io', name: 'Ann Lee', ip: '10.0.0.9', token: 'sesame' } },
      { id: '2', email: 'ann@x.io', name: 'Ann Lee', ip: '10.0.0.9', token: '[Filtered]' },
    ],
    [
      { User: { ID: 'u7', UserName: 'ann', ip_address: '::1' } },
      { id: 'u7', username: 'ann', ip: '::1' },
    ],
    [{ user: { id: 1, uid: 2 } }, { id: '1', uid: 2 }],
    [{ user: 'ann@x.io' }, { email: 'ann@x.io' }],
    [{ user: 42 }, { id: '42' }],
  ];

  for (const [fields, user] of cases) {
    const alertId = await ingest({
      message: 'No card',
      fingerprint: JSON.stringify(user),
      ...fields,
    });
    const [event] = (await owner.get(`/alerts/${alertId}/events`)).data;
    assert.deepEqual([event.user, event.payload], [{ ...nobody, ...user }, {}]);
  }
});
