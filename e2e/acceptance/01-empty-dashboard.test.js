import { test } from 'node:test';
import { createSignInLink } from '../../server/services/accounts/signInLinks.js';
import { auditScreen, fill, openPhone, see, startLiveServer, tap } from '../support/browser.js';

test('check 1: a new workspace shows zero counts and "No releases"', async (t) => {
  const server = await startLiveServer(t);
  const page = await openPhone(t, server, { url: (await createSignInLink(server.ctx)).url });
  await fill(page, 'Your name', 'Dana Reyes');
  await tap(page, 'Sign in');
  await fill(page, 'Workspace name', 'Acme');
  await fill(page, 'First project', 'Web');
  await tap(page, 'Create workspace');

  for (const card of ['Open alerts:', 'Open bugs:', 'Tasks in progress:', 'Errors, last 7 days:']) {
    await see(page.getByRole('button', { name: card }), '0', { exact: true });
  }
  await see(page.getByRole('button', { name: 'Next release' }), 'No releases');
  await auditScreen(page, 'dashboard-empty');
});
