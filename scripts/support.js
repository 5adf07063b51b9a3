import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they use Node's own modules only.

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in view of the user, and ends this script if it fails. */
export function run(program, args, { cwd = ROOT, env } = {}) {
  const shell = process.platform === 'win32' && ['npm', 'npx'].includes(program);
  const { status, error } = spawnSync(program, args, {
    cwd,
    shell,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (error) console.error(`Cannot run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Every file in or under the paths, which are relative to the checkout. */
export const filesIn = (...paths) =>
  paths
    .map((path) => join(ROOT, path))
    .filter((path) => existsSync(path))
    .flatMap((path) =>
      statSync(path).isDirectory()
        ? readdirSync(path, { recursive: true }).map((name) => join(path, name))
        : path,
    )
    .filter((path) => statSync(path).isFile())
    .sort();

/** Runs `make` unless the stamp file says that it already ran on these very inputs. */
export async function whenChanged(stampFile, inputs, make) {
  const hash = createHash('sha256');
  for (const file of filesIn(...inputs))
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  const stamp = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  await make();
  writeFileSync(stampFile, stamp);
}

export const runNodeTests = (files, { env, concurrency = availableParallelism() } = {}) =>
  run(
    process.execPath,
    [
      '--test',
      '--test-reporter=spec',
      '--test-timeout=900000',
      // Node's own default leaves a core idle, which is half of a small machine.
      `--test-concurrency=${concurrency}`,
      ...files,
    ],
    { env },
  );

export const testFilesIn = (...paths) =>
  filesIn(...paths).filter((file) => file.endsWith('.test.js'));
