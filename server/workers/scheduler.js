import { SECOND } from '../../rules/time.js';
import { importFolder } from '../core/importFolder.js';

const RETRY_AFTER_FAILURE = 5 * SECOND;

/**
 * Runs each file of jobs/, `{name, every, run(ctx, signal, reportWell)}`, at start, then `every` milliseconds
 * and whenever it is woken. A job never overlaps itself, and runs on one server at a time unless
 * it says `onEveryServer`. `signal` aborts at shutdown. A run that may go on for long calls
 * `reportWell`, so that the failure of the one before does not count all that time.
 */
export async function createScheduler(ctx) {
  const definitions = await importFolder(new URL('jobs/', import.meta.url));
  const jobs = new Map(definitions.map((job) => [job.name, { ...job, last: Promise.resolve() }]));
  const shutdown = new AbortController();
  let started = false;

  function attempt(job) {
    job.next = null;
    if (shutdown.signal.aborted) return undefined;
    const reportWell = () => void (job.failing = false);
    const work = () => job.run(ctx, shutdown.signal, reportWell);
    return job.onEveryServer ? work() : ctx.engine.exclusively(job.name, work);
  }

  function planNext(job, failure) {
    job.failing = Boolean(failure);
    if (failure) ctx.log.error({ err: failure, job: job.name }, 'job failed');
    clearTimeout(job.timer);
    if (!started) return;
    const wait = failure ? Math.min(job.every, RETRY_AFTER_FAILURE) : job.every;
    job.timer = setTimeout(() => run(job.name), wait);
  }

  /** Resolves after a whole run that began after this call. */
  function run(name) {
    const job = jobs.get(name);
    if (job.next) return job.next;
    const next = job.last.then(() => attempt(job));
    job.next = next;
    job.last = next.then(
      () => planNext(job),
      (failure) => planNext(job, failure),
    );
    return next;
  }

  return {
    run,
    wake(name) {
      run(name);
    },
    start() {
      started = true;
      for (const name of jobs.keys()) run(name);
    },
    failing: () => [...jobs.values()].filter((job) => job.failing).map((job) => job.name),
    async stop() {
      started = false;
      shutdown.abort();
      for (const job of jobs.values()) clearTimeout(job.timer);
      await Promise.all([...jobs.values()].map((job) => job.last));
    },
  };
}
