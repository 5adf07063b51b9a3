import { test } from 'node:test';
import { HOUR } from '../../rules/time.js';
import { openPhone, openTab, see, startLiveTeam, tap, text } from '../support/browser.js';

test('check 7: a bug done after 48 hours makes the mean time to resolve 2.0 d', async (t) => {
  const { server, clock, owner, project } = await startLiveTeam(t);
  clock.advance(-48 * HOUR);
  await owner.post(`/projects/${project.id}/items`, { type: 'bug', title: 'Checkout hangs' });
  clock.advance(48 * HOUR);

  const page = await openPhone(t, server, { as: owner, path: 'insights' });
  const meanTime = page.getByTestId('figure-resolveTimeMs');
  await see(meanTime, '–');
  await see(page, 'Not enough data yet (need 3 days)');

  await openTab(page, 'Work');
  await text(page, 'Checkout hangs').click();
  await tap(page, 'Change status');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await openTab(page, 'Insights');
  await see(meanTime, '2.0 d');
});
