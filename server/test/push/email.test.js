import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/waiting.js';
import { codeIn, startMailbox } from './mailbox.js';
import { event, startPushTeam } from './support.js';

const OLIVE = { kind: 'email', address: ' Olive@Example.com ' };

test('an address gets pages only once it is confirmed, as plain text', async (t) => {
  const { mails, env } = await startMailbox(t);
  const { owner, ingest, server } = await startPushTeam(t, { env });
  const channel = await owner.post('/me/channels', OLIVE);
  await ingest(event('Before the code'));
  assert.deepEqual([channel.status, mails.length], ['unconfirmed', 1]);
  assert.doesNotMatch(JSON.stringify(channel), new RegExp(codeIn(mails[0])));

  const confirmPath = `/me/channels/${channel.id}/confirm`;
  const code = codeIn(mails[0]);
  const wrong = code.replace(/^./, (digit) => (Number(digit) + 1) % 10);
  assert.equal((await owner.send('POST', confirmPath, { code: wrong })).status, 400);
  const typed = `${code.slice(0, 4)} ${code.slice(4)}`;
  assert.equal((await owner.post(confirmPath, { code: typed })).status, 'ready');

  const title = '<b>Zahlung</b> läuft nicht\r\nBcc: other@example.com';
  const id = await ingest(event('Payment failed', 'critical', { title, stack: 'at charge' }));
  const [, page, ...more] = mails;
  assert.deepEqual([page.recipients, page.html, more], [['olive@example.com'], false, []]);
  assert.equal(page.subject, '[Critical] <b>Zahlung</b> läuft nicht Bcc: other@example.com');
  assert.equal(page.from.value[0].address, 'alerts@example.com');
  assert.equal(
    page.text,
    `Web · production\ncharge\nNew alert\n\n${server.url}/app/alerts/${id}\n`,
  );
});

test('a refused sign-in is named, and the code goes out once it is mended', async (t) => {
  const { mails, env } = await startMailbox(t);
  const wrong = { ...env, WATCHPOST_SMTP_URL: env.WATCHPOST_SMTP_URL.replace('p%40ss', 'nope') };
  const { owner, settle, server } = await startPushTeam(t, { env: wrong });
  await owner.post('/me/channels', OLIVE);
  await settle();
  assert.match((await owner.get('/me/channels')).data[0].lastError, /refused the sign-in/);

  Object.assign(server.env, env);
  await server.restart();
  await settle();
  assert.equal(mails.length, 1);
});

test('a shutdown ends a send to a mail server that never answers', async (t) => {
  const mailbox = await startMailbox(t);
  const { owner, server, settle } = await startPushTeam(t, { env: mailbox.env });
  mailbox.isStuck = true;
  await owner.post('/me/channels', OLIVE);
  await eventually(() => assert.equal(mailbox.connections, 1));
  await server.restart();
  assert.equal((await owner.get('/me/channels')).data[0].lastError, 'No answer in time');

  mailbox.isStuck = false;
  await settle();
  assert.equal(mailbox.mails.length, 1);
});

test('codes cannot be used to flood an address', async (t) => {
  const { env } = await startMailbox(t);
  const { owner } = await startPushTeam(t, { env });
  const { id } = await owner.post('/me/channels', OLIVE);
  for (let n = 0; n < 4; n += 1) await owner.post(`/me/channels/${id}/resend`);
  await owner.delete(`/me/channels/${id}`);
  assert.equal((await owner.send('POST', '/me/channels', OLIVE)).status, 429);
});
