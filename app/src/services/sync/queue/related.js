import { uniqWith } from 'es-toolkit/array/uniqWith';
import { isSameValue } from '../../../../../rules/edits.js';

// How stored writes bear on one another.

const pathOf = ({ url }) => url.split('?')[0];

export const fieldsOf = (write) => Object.keys(write.body?.changes ?? {});

/** Whether `other` edits the record that the edit `write` does. */
export const isFellowEdit = (write, other) =>
  other.id !== write.id &&
  pathOf(other) === pathOf(write) &&
  [write, other].every((edit) => fieldsOf(edit).length > 0);

/** Whether a write is about the record that `parent` creates. */
export const dependsOn = (write, parent) =>
  Boolean(parent.create) && pathOf(write).includes(parent.create.id);

/** The writes that are about the record that a write creates, and about those that they create. */
export const dependentsOf = (writes, parent) =>
  writes
    .filter((write) => dependsOn(write, parent))
    .flatMap((write) => [write, ...dependentsOf(writes, write)]);

/** The create that was set aside, and without which a write cannot go. */
export const blockerOf = (writes, write) =>
  writes.find((parent) => parent.problem && dependsOn(write, parent));

/** The values that the user's own other edits have, or may have, given to a field of this edit. */
export function ownValuesOf(writes, edit, field) {
  const others = writes.filter(
    (other) => isFellowEdit(edit, other) && fieldsOf(other).includes(field),
  );
  const remembered = [edit, ...others].flatMap(({ ownValues }) => ownValues?.[field] ?? []);
  return uniqWith([...remembered, ...others.map(({ body }) => body.changes[field])], isSameValue);
}

/** The edits that share a field with one that leaves the queue, each with its values as `ownValues`. */
export const remembering = (writes, leaving) =>
  writes.flatMap((edit) => {
    const shared = fieldsOf(edit).filter((field) => fieldsOf(leaving).includes(field));
    if (shared.length === 0 || !isFellowEdit(leaving, edit)) return [];
    const own = shared.map((field) => [field, ownValuesOf([leaving], edit, field)]);
    return { ...edit, ownValues: { ...edit.ownValues, ...Object.fromEntries(own) } };
  });
