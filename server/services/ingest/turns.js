import { INGEST } from '../../../rules/limits.js';
import { unavailable } from '../../core/errors.js';

export const tooBusy = () => unavailable('Too much is arriving at once. Send it again shortly', 1);

/**
 * `count` turns at something scarce, of which a project has at most half and a workspace three
 * quarters, so that some are left for others. `take(sender)` resolves to the function that gives the
 * turn back, or fails with a 503 if the wait is too long.
 */
export function createTurns(count) {
  const holding = new Set();
  const waiting = new Set();

  const sharing = (entries, sender, key) =>
    [...entries].filter((entry) => entry.sender[key] === sender[key]).length;

  const mayHold = ({ sender }) =>
    holding.size < count &&
    sharing(holding, sender, 'projectId') < Math.floor(count / 2) &&
    sharing(holding, sender, 'workspaceId') < Math.floor((count * 3) / 4);

  function handOut() {
    for (const entry of waiting) {
      if (!mayHold(entry)) continue;
      waiting.delete(entry);
      holding.add(entry);
      clearTimeout(entry.timer);
      entry.resolve(() => {
        holding.delete(entry);
        handOut();
      });
    }
  }

  return (sender) =>
    new Promise((resolve, reject) => {
      if (sharing(waiting, sender, 'projectId') >= INGEST.waitingBodies) throw tooBusy();
      const entry = { sender, resolve };
      entry.timer = setTimeout(() => {
        waiting.delete(entry);
        reject(tooBusy());
      }, INGEST.waitForTurn);
      waiting.add(entry);
      handOut();
    });
}
