/**
 * Makes `share(key, work)`, which runs one async `work` at a time for each key. Callers that come while
 * it runs share the next run, and so never get a result that is older than their call.
 */
export function createSharing() {
  const runs = new Map();

  function start(key, work) {
    const run = { result: work() };
    runs.set(key, run);
    run.ended = Promise.allSettled([run.result]).then(() => {
      if (!run.next) runs.delete(key);
    });
    return run.result;
  }

  return function share(key, work) {
    const run = runs.get(key);
    if (!run) return start(key, work);
    return (run.next ??= run.ended.then(() => start(key, work)));
  };
}
