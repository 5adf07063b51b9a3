import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  see,
  seeNo,
  startLiveTeam,
  tap,
  text,
} from './support/browser.js';

const tapRow = (page, words) => text(page, words, { exact: true }).click();

test('a solo owner invites a teammate, changes their role and removes them', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  await see(page, 'Just you');
  await auditScreen(page, 'settings');
  await tap(page, 'Members');
  await see(page, 'Work with a team');
  await auditScreen(page, 'members-solo');
  await tap(page, 'Work with a team');
  await tap(page, 'QA', 'radio');
  await tap(page, 'Create invite link');
  const url = await page.getByTestId('Invite link').textContent();
  await page
    .getByRole('img', { name: /QR code/ })
    .locator('svg')
    .waitFor();
  await see(page, 'WATCHPOST_PUBLIC_URL');
  await auditScreen(page, 'invite-link');
  await tap(page, 'Copy link');
  await see(page.getByRole('dialog'), 'Invite link copied');
  await tap(page, 'Close');

  const sam = await openPhone(t, server, { as: await server.signIn('Sam Okafor'), url });
  await tap(sam, 'Join as Sam Okafor');
  await see(sam, 'You are in Acme');

  await tap(page, 'Invite a teammate');
  await tap(page, 'Create invite link');
  await page.getByTestId('Invite link').waitFor();
  await tap(page, 'Close');
  await see(page, 'Open invites');
  await auditScreen(page, 'members');
  await tap(page, 'Revoke');
  await tap(page.getByRole('dialog'), 'Revoke');
  await seeNo(page, 'Open invites');

  await tapRow(page, 'Sam Okafor');
  await auditScreen(page, 'member');
  await tap(page, 'Developer');
  await see(page.getByTestId('member-row').last(), 'Developer');
  await tapRow(page, 'Sam Okafor');
  await tap(page, 'Remove from workspace');
  await tap(page, 'Remove');
  await see(sam, 'You are no longer in that workspace');
  await see(page, 'Work with a team');
  await see(sam, 'Create a workspace');
});

test('an owner hands over and leaves, and lands in another workspace', async (t) => {
  const { server, owner, addMember } = await startLiveTeam(t);
  await addMember('developer', 'Sam Okafor');
  const side = await server.createTeam({ name: 'Side project', owner });
  await side.ingest({ message: 'Down', severity: 'critical' });
  const page = await openPhone(t, server, { as: owner, path: 'settings' });
  await tap(page, 'Acme, switch workspace');
  await see(page, '1 critical');
  await auditScreen(page, 'switcher');
  await tap(page, 'New workspace');
  await fill(page, 'Workspace name', 'Third');
  await fill(page, 'First project', 'App');
  await tap(page, 'Create workspace');
  await page.getByTestId('DSN').waitFor();
  await tap(page, 'Settings');
  await tap(page, 'Third, switch workspace');
  await tapRow(page.getByRole('dialog'), 'Acme');

  await tap(page, 'Settings');
  await tap(page, 'Members');
  await tapRow(page, 'Sam Okafor');
  await tap(page, 'Make owner');
  await tap(page, 'Transfer ownership');
  await tap(page, 'Leave workspace');
  await tap(page, 'Leave');
  await tap(page, 'Settings');
  await tap(page, 'Side project, switch workspace');
  await seeNo(page, 'Acme');
});

test('an owner names things, and creates, rotates, archives and restores a project', async (t) => {
  const { server, owner, path } = await startLiveTeam(t);
  const page = await openPhone(t, server, {
    as: owner,
    path: 'settings',
    viewport: { width: 320, height: 640 },
  });
  await tap(page, 'Change your name');
  await fill(page, 'Your name', 'Olive Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh');
  await tap(page, 'Save');
  await see(page, 'Featherstonehaugh');

  await tap(page, 'Name and time zone');
  await tapRow(page, 'Name');
  await fill(page, 'Workspace name', 'A');
  await tap(page, 'Save');
  await see(page, 'Workspace name must be 2–60 characters');
  await tap(page, 'Close');
  await see(page, 'Discard your change?');
  await tap(page, 'Cancel');
  await fill(page, 'Workspace name', 'Acme International Payments and Logistics Platform');
  await tap(page, 'Save');
  await tapRow(page, 'Time zone');
  await fill(page, 'Search by city or region', 'new york');
  await see(page, 'America/New York');
  await auditScreen(page, 'time-zone');
  await tap(page, 'America/New York');
  await eventually(async () => assert.equal((await owner.get(path)).timeZone, 'America/New_York'));
  await tap(page, 'Back');
  await auditScreen(page, 'settings-small');

  await tap(page, 'Projects');
  await tap(page, 'New project');
  await fill(page, 'Project name', 'web');
  await tap(page, 'Create project');
  await see(page, 'Another project is already called “Web”');
  await fill(page, 'Project name', 'API');
  await tap(page, 'Create project');
  const shownKey = async () =>
    /[\da-f]{32}/.exec(await text(page, /[\da-f]{32}@/).textContent())[0];
  const ingestWith = async (key) =>
    (await server.client(key).send('POST', '/ingest', { message: 'Hello' })).status;
  const firstKey = await shownKey();
  await tap(page, 'Back');
  await tapRow(page, 'API');
  await auditScreen(page, 'project');
  await tapRow(page, 'Rotate ingest key');
  await tap(page.getByRole('dialog'), 'Rotate ingest key');
  const secondKey = await shownKey();
  assert.deepEqual([await ingestWith(firstKey), await ingestWith(secondKey)], [401, 200]);

  await tap(page, 'Back');
  await tap(page, 'Archive project');
  await tap(page, 'Archive');
  await see(page, 'This project is archived');
  await tap(page, 'Back');
  await auditScreen(page, 'projects');
  await tapRow(page, 'API');
  await tap(page, 'Restore project');
  await see(page, 'Archive project');
  await tap(page, 'Alerts');
  await see(page, 'Hello');
});

test('a device is added by its link, and is wiped when it is signed out from another', async (t) => {
  const { server, owner } = await startLiveTeam(t);
  const page = await openPhone(t, server, { as: owner, path: 'settings/devices' });
  await tap(page, 'Add a device');
  const url = await page.getByTestId('Sign-in link').textContent();
  await auditScreen(page, 'add-device');
  await tap(page, 'Close');

  const added = await openPhone(t, server, { url });
  await see(added, 'Sign in as Olive Owner');
  await auditScreen(added, 'sign-in-as');
  await tap(added, 'Sign in');
  await tap(added, 'Settings');
  await tap(added, 'Dark', 'radio');
  await added.reload();
  await added.getByRole('radio', { name: 'Dark', checked: true }).waitFor();

  const signOut = page.getByRole('button', { name: /^Sign out .*Chrom/ });
  await signOut.waitFor();
  await auditScreen(page, 'devices');
  await signOut.click();
  await tap(page, 'Sign it out');
  await see(added, 'Continue with Google');
  await eventually(async () =>
    assert.doesNotMatch(
      await added.evaluate(() => JSON.stringify({ ...window.localStorage })),
      /Acme|Olive/,
    ),
  );
});
