import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../rules/time.js';
import { startIssuer } from '../server/test/accounts/openIdIssuer.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  openTab,
  see,
  startLiveTeam,
  tap,
} from './support/browser.js';

const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...window.localStorage }));

async function pasteLink(page, button, url) {
  await tap(page, button);
  await fill(page, 'Link', url);
  await tap(page, 'Open link');
}

async function startWithGoogle(t) {
  const issuer = await startIssuer(t);
  const team = await startLiveTeam(t, { env: issuer.env });
  const open = (options) => openPhone(t, team.server, { otherOrigins: [issuer.url], ...options });
  return { ...team, issuer, open };
}

test('a signed-out person goes from an invite link, through Google, to a live alert', async (t) => {
  const { owner, path, ingest, issuer, open } = await startWithGoogle(t);
  const { url } = await owner.post(`${path}/invites`, { role: 'qa' });
  const page = await open({ url });
  await see(page, 'Olive Owner invites you as QA.');
  assert.doesNotMatch(page.url(), /#/);
  await auditScreen(page, 'invite-google');

  const { person } = issuer;
  issuer.person = null;
  await tap(page, 'Continue with Google');
  await see(page, 'Google sign-in was cancelled');
  await tap(page, 'Continue');
  issuer.person = person;
  await tap(page, 'Continue with Google');

  await openTab(page, 'Alerts');
  await see(page, 'All clear');
  await ingest({ message: 'Payment failed' });
  await see(page, 'Payment failed');

  await page.goto(url);
  await see(page, 'You are in Acme');
  await openTab(page, 'Alerts');
});

test('Google is linked in Settings, and a link to an alert then survives sign-in', async (t) => {
  const { owner, ingest, open } = await startWithGoogle(t);
  const first = await open({ as: owner, path: 'settings' });
  await first.getByRole('button', { name: /Link Google/ }).click();
  await see(first, 'Google is linked');

  const second = await open({ path: `alerts/${await ingest({ message: 'Disk full' })}` });
  await tap(second, 'Continue with Google');
  await see(second, 'First seen');
  await see(second, 'Disk full');
});

test('Google’s answer for a phone waits for a tap, and goes only to the app’s scheme', async (t) => {
  const { server, open } = await startWithGoogle(t);
  const { url } = await server.client().post('/auth/google/start', { client: 'phone' });
  const page = await open({ url });
  const target = await page.getByRole('link', { name: 'Return to Watchpost' }).getAttribute('href');
  assert.match(target, /^watchpost:\/\/app\/sign-in#google=[\w-]+\.[\w-]+\.[\w-]+$/);
  assert.equal(page.url(), `${server.url}/auth/google/return`);
  await auditScreen(page, 'google-return');
});

test('without Google, its button explains, and an invite needs only a name', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const page = await openPhone(t, server, { hasTouch: true });
  await see(page, 'watchpost sign-in-link');
  await auditScreen(page, 'sign-in');
  await tap(page, 'Continue with Google');
  await see(page, 'WATCHPOST_GOOGLE_CLIENT_IDS');

  const { url } = await owner.post(`${path}/invites`, { role: 'developer' });
  await pasteLink(page, 'Use a link', 'hello');
  await see(page, 'That is no invite or sign-in link');
  await fill(page, 'Link', ` ${url} `);
  await tap(page, 'Open link');
  await see(page, 'Open in the installed app');
  await auditScreen(page, 'invite-name');
  await page.reload();
  await fill(page, 'Your name', 'Sam Okafor');
  await tap(page, 'Create account and join');
  await see(page, 'You are in Acme');
});

test('an expired session keeps an invite, and the screen that it expired on', async (t) => {
  const { server, clock, owner, ingest } = await startLiveTeam(t);
  const other = await server.createTeam({ name: 'Globex', owner: await server.signIn('Gina') });
  const alertId = await ingest({ message: 'Disk full' });
  const newLink = async () => (await (await server.signIn(owner)).post('/me/sign-in-links')).url;
  const page = await openPhone(t, server, { as: owner, path: `alerts/${alertId}` });
  await see(page, 'First seen');

  clock.advance(91 * DAY);
  await page.reload();
  await see(page, 'Your session has expired');
  await pasteLink(page, 'Use a link', await newLink());
  await see(page, 'Sign in as Olive Owner');
  await tap(page, 'Sign in');
  await see(page, 'First seen');

  await page.goto('about:blank');
  clock.advance(91 * DAY);
  const gina = await server.signIn(other.owner);
  await page.goto((await gina.post(`${other.path}/invites`, { role: 'qa' })).url);
  await pasteLink(page, 'I already have an account', await newLink());
  await tap(page, 'Sign in');
  await see(page, 'You are in Globex');
});

test('one user signs out and another signs in: nothing of the first stays, in any tab', async (t) => {
  const { server, owner, ingest } = await startLiveTeam(t);
  const other = await server.createTeam({ name: 'Globex', owner: await server.signIn('Gina') });
  await ingest({ message: 'Secret outage' });
  const page = await openPhone(t, server, { as: owner, path: 'alerts' });
  const tab = await page.context().newPage();
  await tab.goto(`${server.url}/app/alerts`);
  await see(tab, 'Secret outage');
  await eventually(async () => assert.match(await storedOn(page), /Secret outage/));

  await page.bringToFront();
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await see(page, 'only a link from the server’s operator');
  await auditScreen(page, 'sign-out');
  await tap(page, 'Sign out anyway');
  await see(tab, 'Continue with Google');
  assert.equal((await owner.send('GET', '/me')).status, 401);

  await pasteLink(page, 'Use a link', (await other.owner.post('/me/sign-in-links')).url);
  await tap(page, 'Sign in');
  await openTab(tab, 'Alerts');
  await ingest({ message: 'Secret sequel' });
  await other.ingest({ message: 'Globex trouble' });
  await see(tab, 'Globex trouble');
  await eventually(async () => assert.match(await storedOn(tab), /Globex trouble/));
  const traces = new RegExp(`Secret|Acme|Olive|${owner.id}|${owner.token}`);
  assert.doesNotMatch(
    (await storedOn(tab)) + (await tab.content()) + (await page.content()),
    traces,
  );
});

test('the web app has a strict content security policy', async (t) => {
  const { server } = await startLiveTeam(t);
  const policy = (await server.client().send('GET', '/app/')).headers.get(
    'content-security-policy',
  );
  assert.match(policy, /default-src 'self'/);
  assert.match(policy, /frame-ancestors 'none'/);
  assert.doesNotMatch(policy.replace(/style-src[^;]*/, ''), /unsafe|\*/);
});
