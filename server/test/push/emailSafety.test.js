import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { codeIn, startMailbox } from './mailbox.js';
import { startPushTeam } from './support.js';

const OLIVE = { kind: 'email', address: 'olive@example.com' };

function selfSigned(name) {
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -days 1';
  const names = ['-subj', '/CN=Mail', '-addext', `subjectAltName=${name}`];
  const pem = execFileSync('openssl', [...request.split(' '), ...names], { stdio: 'pipe' });
  const [key, cert] = String(pem).split(/(?=-----BEGIN CERTIFICATE)/);
  return { key, cert };
}

const trusting = ({ cert }) => `?tls.ca=${encodeURIComponent(cert)}`;

/** What came of a first mail through the address that `urlOf` makes. */
async function tryMail(t, tls, urlOf) {
  const { address, mails, signIns } = await startMailbox(t, { tls });
  const { owner, settle } = await startPushTeam(t, { env: { WATCHPOST_SMTP_URL: urlOf(address) } });
  await owner.post('/me/channels', OLIVE);
  await settle();
  const [{ lastError }] = (await owner.get('/me/channels')).data;
  return { lastError, sent: mails.length, signIns };
}

const refused = (lastError) => ({ lastError, sent: 0, signIns: [] });

for (const [scheme, secure] of [
  ['smtp', false],
  ['smtps', true],
]) {
  test(`${scheme}:// signs in over TLS, and only to a server with a good certificate`, async (t) => {
    const [own, foreign] = [selfSigned('IP:127.0.0.1'), selfSigned('DNS:mail.example.test')];
    const outcome = (pair, query = '') =>
      tryMail(t, { ...pair, secure }, (address) => `${scheme}://${address}${query}`);
    const badCertificate = refused(
      'The mail server’s certificate is expired, untrusted or for another host name',
    );

    assert.deepEqual(await outcome(own, trusting(own)), {
      lastError: null,
      sent: 1,
      signIns: [{ secure: true }],
    });
    assert.deepEqual(await outcome(own), badCertificate);
    assert.deepEqual(await outcome(foreign, trusting(foreign)), badCertificate);
  });
}

test('a mail server with no TLS is never sent the password', async (t) => {
  assert.deepEqual(
    await tryMail(t, undefined, (address) => `smtp://${address}`),
    refused('The mail server offers no STARTTLS, so nothing was sent to it'),
  );
  assert.deepEqual(
    await tryMail(t, undefined, (address) => `smtps://${address}`),
    refused('The TLS handshake failed. Port 587 takes smtp://, and 465 smtps://'),
  );
});

test('a code takes five tries, even sent together, and then a new one is needed', async (t) => {
  const { mails, env } = await startMailbox(t);
  const { owner, settle } = await startPushTeam(t, { env });
  const path = `/me/channels/${(await owner.post('/me/channels', OLIVE)).id}`;
  await settle();
  const code = codeIn(mails[0]);
  const wrong = code.replace(/^./, (digit) => (Number(digit) + 1) % 10);
  const statusOf = async (tried) =>
    (await owner.send('POST', `${path}/confirm`, { code: tried })).status;

  const statuses = await Promise.all(Array.from({ length: 7 }, () => statusOf(wrong)));
  assert.deepEqual(statuses.sort(), [400, 400, 400, 400, 400, 409, 409]);
  assert.equal(await statusOf(code), 409);

  await owner.post(`${path}/resend`);
  await settle();
  assert.deepEqual([await statusOf(code), await statusOf(codeIn(mails[1]))], [400, 200]);
});
