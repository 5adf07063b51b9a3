// Stands in for the phone's scheduler of background work.

const defined = new Map();
const registered = new Set();

/** Does what the system does now and then, and resolves to each task's result. */
export const runBackgroundTasks = () =>
  Promise.all([...registered].map((name) => defined.get(name)()));

export const expoTaskManager = { defineTask: (name, run) => void defined.set(name, run) };

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void registered.add(name),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};
