import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../server/test/support/waiting.js';
import { see, startLiveTeam } from '../support/browser.js';
import { openPagedPhone, seeNotifications } from '../support/notifications.js';

const CASES = {
  'two fingerprints': { fingerprint: 'database', title: '[Critical] Database down' },
  'one fingerprint': { fingerprint: 'slow', title: '[Critical] Queries are slow' },
};

for (const [name, { fingerprint, title }] of Object.entries(CASES)) {
  test(`check 3: a push arrives for the critical alert only, with ${name}`, async (t) => {
    const { server, owner, ingest } = await startLiveTeam(t);
    await owner.post('/me/notifications', { minSeverity: 'error' });
    const page = await openPagedPhone(t, server, { as: owner, path: 'alerts' });
    const seeLogged = (id, state) =>
      eventually(async () => {
        assert.equal((await owner.get(`/alerts/${id}/deliveries`)).data[0].state, state);
      });

    const warning = { message: 'Queries are slow', severity: 'warning', fingerprint: 'slow' };
    await seeLogged(await ingest(warning), 'skipped');
    await see(page, 'Queries are slow');
    const critical = { message: 'Database down', severity: 'critical', fingerprint };
    await seeLogged(await ingest(critical), 'sent');

    await seeNotifications(page, [title]);
  });
}
