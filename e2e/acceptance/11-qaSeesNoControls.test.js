import assert from 'node:assert/strict';
import { test } from 'node:test';
import { auditScreen, openPhone, see, startLiveTeam, tap } from '../support/browser.js';

const controlsOf = (page) =>
  page
    .locator('button, input, select, [role=button], [role=radio]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => (control.ariaLabel ?? control.innerText).replace(/[^\w ]/g, '')),
    );

test('check 11: a QA member sees no invite or role controls in Members', async (t) => {
  const { server, owner, path, addMember } = await startLiveTeam(t);
  await addMember('developer', 'Sam Okafor');
  const qa = await addMember('qa', 'Quinn Adler');
  await owner.post(`${path}/invites`, { role: 'developer' });
  const page = await openPhone(t, server, { as: qa });
  await tap(page, 'Settings');
  await tap(page, 'Members');
  await see(page, 'Sam Okafor');
  assert.deepEqual(await controlsOf(page), ['Back', 'Leave workspace']);
  await auditScreen(page, 'members-qa');

  // The same screen does have them for an owner.
  await owner.post(`${path}/transfer`, { userId: qa.id });
  await see(page, 'Invite a teammate');
  await see(page, 'Revoke');
});
