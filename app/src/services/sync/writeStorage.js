import { dropSavedCaches } from '../session/accountStorage';

export const WRITE_PREFIX = 'write:';

/**
 * The queue's storage. A write that the device has no room for, even without the cache, is kept
 * in memory and marked `isUnsaved`, so that it can still be sent and the user can be warned.
 */
export function createWriteStorage(storage) {
  const unsaved = new Map();
  const store = (writes) =>
    storage.save(
      Object.fromEntries(
        writes.map(({ isUnsaved: _isUnsaved, ...write }) => [WRITE_PREFIX + write.id, write]),
      ),
    );

  return {
    async load() {
      const saved = await storage.readAll(WRITE_PREFIX);
      return [...saved.filter(({ id }) => !unsaved.has(id)), ...unsaved.values()];
    },
    async save(writes) {
      try {
        await store(writes).catch(() => dropSavedCaches().then(() => store(writes)));
        for (const { id } of writes) unsaved.delete(id);
      } catch {
        for (const write of writes) unsaved.set(write.id, { ...write, isUnsaved: true });
      }
    },
    async remove(ids) {
      for (const id of ids) unsaved.delete(id);
      await storage.remove(ids.map((id) => WRITE_PREFIX + id));
    },
  };
}
