import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createSignInLink } from '../server/services/accounts/signInLinks.js';
import { eventually } from '../server/test/support/waiting.js';
import {
  auditScreen,
  fill,
  openPhone,
  openTab,
  see,
  startLiveServer,
  swipe,
  tap,
} from './support/browser.js';

const THROWING_APP = fileURLToPath(new URL('support/throwingApp.js', import.meta.url));
const throwErrors = (dsn, times) =>
  promisify(execFile)(process.execPath, [THROWING_APP, dsn, times]);

test('from the first sign-in link to a live alert, resolved and regressed', async (t) => {
  const server = await startLiveServer(t);
  const page = await openPhone(t, server, { url: (await createSignInLink(server.ctx)).url });
  await fill(page, 'Your name', 'Dana Reyes');
  await auditScreen(page, 'sign-in-link');
  await tap(page, 'Sign in');
  await fill(page, 'Workspace name', 'Acme');
  await fill(page, 'First project', 'Web');
  await auditScreen(page, 'create-workspace');
  await tap(page, 'Create workspace');
  const dsn = await page.getByTestId('DSN').textContent();
  await auditScreen(page, 'dashboard-new');

  await openTab(page, 'Alerts');
  await see(page, 'All clear');
  await throwErrors(dsn, 2);
  const row = page.getByTestId('alert-row');
  await see(row, '2 events');
  await see(row, 'TypeError: Cannot charge order');
  await auditScreen(page, 'alerts-first');

  await swipe(page, row, 'left');
  await see(page, 'All clear');
  await eventually(async () => {
    const { status } = await server.ctx.db.selectFrom('alerts').select('status').executeTakeFirst();
    assert.equal(status, 'resolved');
  });

  await throwErrors(dsn, 1);
  await see(row, 'Critical');
  await see(row, '3 events');
  await row.click();
  await see(page, 'First seen');
  await auditScreen(page, 'alert-first');
});
