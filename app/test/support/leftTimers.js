// The app's pauses may outlast a test file, and would keep its jest worker from exiting.

const timers = new Set();
let hasEnded = false;

for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    if (hasEnded) timer.unref();
    else timers.add(timer);
    return timer;
  };
}

afterAll(() => {
  hasEnded = true;
  timers.forEach((timer) => timer.unref());
});
