import { test } from 'node:test';
import { auditScreen, openPhone, see, seeNo, startLiveTeam, tap, text } from './support/browser.js';

const eventIn = (release, line) => ({
  message: 'No basket',
  fingerprint: 'basket',
  release,
  stack: `TypeError: No basket\n    at checkout (/srv/shop/checkout.js:${line}:3)`,
});

test('an Overview that is being read names its event, and offers a newer one', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const id = await ingest(eventIn('2.4.0', 27));
  const page = await openPhone(t, server, { as: owner, path: `alerts/${id}` });
  await text(page, 'Latest event').click();

  await owner.post(`/alerts/${id}/resolve`);
  await ingest(eventIn('2.4.1', 64));

  for (const words of ['Back since', 'first seen in 2.4.0', 'Earlier event', / · 2\.4\.0$/])
    await see(page, words);
  await see(page, 'checkout.js:27');
  await auditScreen(page, 'alert-earlier-event');
  await tap(page, 'Show latest');
  for (const words of [/ · 2\.4\.1$/, 'checkout.js:64']) await see(page, words);
  await seeNo(page, 'Earlier event');
});
