const SLICE_MILLISECONDS = 10;

/**
 * `pace(work)` runs work that holds the thread: at once while this turn of the event loop has time
 * left, and otherwise in a later one, when it returns a promise. So many costly requests that
 * arrive together do not add up to one long stall.
 */
function createPacer() {
  const waiting = [];
  let spent = 0;
  let nextTurn = null;

  function timed(work) {
    nextTurn ??= setImmediate(runWaiting);
    const start = performance.now();
    try {
      return work();
    } finally {
      spent += performance.now() - start;
    }
  }

  function runWaiting() {
    nextTurn = null;
    spent = 0;
    while (waiting.length > 0 && spent < SLICE_MILLISECONDS) {
      const { work, resolve, reject } = waiting.shift();
      try {
        resolve(timed(work));
      } catch (error) {
        reject(error);
      }
    }
    // What arrives next has a slice of its own, so that a cheap request passes the costly ones.
    spent = 0;
  }

  return (work) =>
    spent < SLICE_MILLISECONDS
      ? timed(work)
      : new Promise((resolve, reject) => waiting.push({ work, resolve, reject }));
}

export const pace = createPacer();
