import { MINUTE } from '../../../rules/time.js';
import { startPagedTeam } from '../push/support.js';

export const EXTENSION_STACK = [
  'TypeError: wallet is undefined',
  '    at inject (chrome-extension://abcdefghijklmnop/content.js:12:5)',
  '    at Array.forEach (<anonymous>)',
].join('\n');

/** The line of a push that says why it came. */
export const reasonOf = ({ body }) => body.split('\n').at(-1);

/** A paged team whose `send` and `pass` also run the jobs that watch rates and mutes. */
export async function startNoisyTeam(t, options) {
  const team = await startPagedTeam(t, { env: { WATCHPOST_INGEST_RATE: '0' }, ...options });
  const { server, clock, owner, hook } = team;
  async function settle() {
    await server.runJob('spikes');
    await server.runJob('mute-expiry');
    await team.settle();
  }
  async function pass(time) {
    clock.advance(time);
    await settle();
  }
  async function send(event, count = 1) {
    const ids = await Promise.all(Array.from({ length: count }, () => team.ingestOnly(event)));
    await settle();
    return ids[0];
  }
  return {
    ...team,
    send,
    pass,
    /** An alert with one event, old enough to spike and to be pushed again. */
    async known(event) {
      const id = await send(event);
      await pass(60 * MINUTE);
      return id;
    },
    read: (id) => owner.get(`/alerts/${id}`),
    act: (id, action, body) => owner.post(`/alerts/${id}/${action}`, body),
    reasons: () => hook.taken.map(reasonOf),
  };
}
