import { setTimeout as sleep } from 'node:timers/promises';

/** Retries `check` until it stops throwing. The deadline only keeps a failure from hanging. */
export async function eventually(check, deadline = 20_000) {
  const end = Date.now() + deadline;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
      await sleep(20);
    }
  }
}
