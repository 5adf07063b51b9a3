import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/support.js';

export const PACKAGES = join(ROOT, 'node_modules');

/** A folder, and the real tools at work in it. They report to nobody but the team's server. */
export function startTools(t, { server, tool }) {
  const folder = mkdtempSync(join(tmpdir(), 'watchpost-build-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    SENTRY_URL: server.url,
    SENTRY_AUTH_TOKEN: tool.token,
    SENTRY_ORG: 'watchpost',
    SENTRY_PROJECT: 'app',
    SENTRY_CLI_NO_TELEMETRY: '1',
    SENTRY_DISABLE_UPDATE_CHECK: 'true',
    SENTRY_CLI_NO_UPDATE_CHECK: '1',
    DO_NOT_TRACK: '1',
  };
  const run = (file, ...args) => promisify(execFile)(file, args, { cwd: folder, env });
  async function node(...args) {
    const { stdout, stderr } = await run(process.execPath, ...args);
    // A plugin's build exits with 0 whatever happens.
    assert.doesNotMatch(stdout + stderr, /\berror\b|\bfailed\b/i);
  }
  return {
    folder,
    run,
    node,
    cli2: (...args) => node(join(PACKAGES, '@sentry/cli/bin/sentry-cli'), ...args),
    cli4: (...args) => node(join(PACKAGES, 'sentry-cli-4/dist/bin.cjs'), ...args),
  };
}
