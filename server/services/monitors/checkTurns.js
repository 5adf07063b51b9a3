import { countBy, groupBy, minBy } from 'es-toolkit/array';

export const CHECKS_AT_ONCE = {
  // Enough for a project whose every address hangs to take under a minute.
  workspace: 50,
  server: 200,
  // Even past the server's limit, so that no number of others' hanging sites keeps these waiting.
  assured: 5,
};

/**
 * Which of the `due` checks, oldest first, may start beside those `underWay`. Each free place goes
 * to the workspace that has the fewest.
 */
export function chooseChecks(due, underWay) {
  const workspaceOf = ({ workspaceId }) => workspaceId;
  const busy = countBy(underWay, workspaceOf);
  const lines = Object.entries(groupBy(due, workspaceOf)).map(([id, waiting]) => ({
    waiting,
    places: busy[id] ?? 0,
  }));
  const chosen = [];
  for (;;) {
    const isFull = underWay.length + chosen.length >= CHECKS_AT_ONCE.server;
    const next = minBy(
      lines.filter(({ waiting }) => waiting.length > 0),
      ({ places }) => places,
    );
    if (!next || next.places >= CHECKS_AT_ONCE[isFull ? 'assured' : 'workspace']) return chosen;
    next.places += 1;
    chosen.push(next.waiting.shift());
  }
}
