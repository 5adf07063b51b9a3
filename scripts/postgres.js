import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from './programs.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  if (existsSync(DEBIAN_VERSIONS))
    return join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).sort().at(-1), 'bin');
  const initdb = findProgram('initdb');
  if (!initdb) throw new Error("Install PostgreSQL's server, so that initdb is on the PATH");
  return dirname(initdb);
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function accountToRunAs() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on loopback, removed when this process ends. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'watchpost-postgres-'));
  const account = accountToRunAs();
  if (account.uid) chownSync(folder, account.uid, account.gid);
  const binaries = findBinaries();
  const call = (program, ...args) =>
    execFileSync(join(binaries, program), ['-D', folder, ...args], {
      ...account,
      cwd: folder,
      stdio: 'pipe',
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  let isRunning = false;

  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      call('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
      isRunning = true;
    },
    stop() {
      if (isRunning) call('pg_ctl', 'stop', '-m', 'immediate');
      isRunning = false;
    },
    remove() {
      postgres.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  process.on('exit', postgres.remove);
  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  postgres.start();
  return postgres;
}
