import { INGEST } from '../../../rules/limits.js';
import { createTurns, tooBusy } from './turns.js';

const MIB = 2 ** 20;
// Of small bodies, and of the beginnings of large ones. A project may hold half.
const SMALL_BYTES_IN_ALL = 24 * MIB;
// Whatever the others hold, a project may have this much of them.
const SMALL_BYTES_ASSURED = 2 * INGEST.smallBodyBytes;

// Until its first line is read, an envelope may not have said whose it is.
const UNKNOWN = { projectId: null, workspaceId: null };

/**
 * Bounds the bytes that requests hold, from their arrival to their reply. A small body never waits.
 * A larger one waits its turn with the rest of it unread. Turns are taken in one order and from
 * separate stocks, so those who hold one never wait for each other.
 */
export function createBudget() {
  const takeDecoder = createTurns(4);
  const sizes = [
    { over: INGEST.smallBodyBytes, take: createTurns(12) },
    { over: 2 * MIB, take: createTurns(2) },
  ];
  const smallBytes = new Map();
  let smallBytesInAll = 0;

  function addSmall(projectId, bytes) {
    const own = (smallBytes.get(projectId) ?? 0) + bytes;
    const isFull = Math.max(smallBytesInAll + bytes, 2 * own) > SMALL_BYTES_IN_ALL;
    if (bytes > 0 && isFull && own > SMALL_BYTES_ASSURED) throw tooBusy();
    smallBytesInAll += bytes;
    if (own > 0) smallBytes.set(projectId, own);
    else smallBytes.delete(projectId);
  }

  /** Runs `work(room)`, and then frees what it held. `room.sender` must be known before `keep`. */
  return async function withRoom(sender, work) {
    const turns = [];
    let kept = 0;
    const room = {
      sender,
      /** For Brotli and zstd, whose decoders may hold 16 MiB however little has come out. */
      forDecoder: async () => turns.push(await takeDecoder(room.sender ?? UNKNOWN)),
      /** Resolves once the request may keep so many `bytes` more. */
      async keep(bytes) {
        const before = kept;
        const stillSmall = Math.max(0, INGEST.smallBodyBytes - before);
        addSmall(room.sender.projectId, Math.min(bytes, stillSmall));
        kept += bytes;
        for (const { over, take } of sizes)
          if (before <= over && kept > over) turns.push(await take(room.sender));
      },
    };
    try {
      return await work(room);
    } finally {
      if (kept > 0) addSmall(room.sender.projectId, -Math.min(kept, INGEST.smallBodyBytes));
      for (const giveBack of turns) giveBack();
    }
  };
}
