import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { createSharing } from '../../core/sharing.js';
import { unpack } from '../../sources/packing.js';
import { forgettable } from '../../sources/remembering.js';
import { mapEarlierStacks } from './lateMaps.js';
import { createStackMapper } from './mapping.js';
import { createMapThread } from './threads.js';
import { createAssembler, readLastUpload } from './uploads.js';

// How long an event, or a build, waits for the stacks that came before their map.
const LONGEST_WAIT = 3 * SECOND;
// An upload to another server counts here after this.
const VERSION_HOLDS = SECOND;

/** `ctx.sourceMaps`: takes uploads, and applies them to events. */
export function createSourceMaps(ctx) {
  // Apart, so that no event waits for a large upload to be read.
  const threads = { uploads: createMapThread(), events: createMapThread() };
  const mapStack = createStackMapper(ctx, threads.events);
  const shutdown = new AbortController();
  const share = createSharing();
  const catchingUp = new Set();

  function catchUp(projectId) {
    const work = share(projectId, () => mapEarlierStacks(ctx, projectId, mapStack, shutdown.signal))
      .catch((err) => ctx.log.warn({ err }, 'earlier stacks were not mapped'))
      .finally(() => catchingUp.delete(work));
    catchingUp.add(work);
    return work;
  }

  // By project: a text that changes with each upload, or null with none. Earlier stacks are mapped
  // before a version is first used, so that their alerts take the events that it maps.
  const versions = new LRUCache({
    max: 10_000,
    ttl: VERSION_HOLDS,
    noDeleteOnStaleGet: true,
    ignoreFetchAbort: true,
    async fetchMethod(projectId, before) {
      const upload = await readLastUpload(ctx, projectId);
      const version = upload && `${projectId} ${upload.at}`;
      if (version && version !== before) {
        await Promise.race([catchUp(projectId), sleep(LONGEST_WAIT, null, { ref: false })]);
      }
      return version;
    },
  });

  // In a storm, the events that come while a stack is being mapped share that work.
  const mappings = forgettable(
    new LRUCache({
      max: 200,
      ttl: MINUTE,
      ttlAutopurge: true,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: { projectId, stack, mapsVersion } }) => ({
        ...(await mapStack(projectId, unpack(stack.body), JSON.parse(stack.awaitedMaps).build)),
        mapsVersion,
      }),
    }),
  );

  async function findMapped(projectId, stack) {
    const mapsVersion = await versions.fetch(projectId);
    if (!mapsVersion || mapsVersion === stack.mapsVersion) return null;
    const key = `${mapsVersion} ${stack.hash} ${stack.awaitedMaps}`;
    return mappings.fetch(key, { context: { projectId, stack, mapsVersion } });
  }

  return {
    assemble: createAssembler(ctx, threads.uploads, async (projectId) => {
      versions.delete(projectId);
      await versions.fetch(projectId);
    }),
    catchUp,
    /** Calls `prepare(sent)`, and again if maps apply. No fault of a map costs the event. */
    async prepareMapped(projectId, sent, prepare) {
      const mapsVersion = versions.get(projectId, { allowStale: true });
      const event = await prepare({ mapsVersion, ...sent });
      if (!event.stack?.awaitedMaps) return event;
      const mappedStack = await findMapped(projectId, event.stack).catch((err) =>
        ctx.log.warn({ err }, 'a stack was stored unmapped'),
      );
      if (!mappedStack) return event;
      return prepare({ ...sent, mapsVersion: mappedStack.mapsVersion, mappedStack });
    },
    async stop() {
      shutdown.abort();
      await Promise.all(catchingUp);
      await Promise.all(Object.values(threads).map((thread) => thread.stop()));
    },
  };
}
