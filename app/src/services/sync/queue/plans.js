import { differences, isSameValue } from '../../../../../rules/edits.js';

// What becomes of the stored writes at each step, as `{put, drop}`. A write waits to be sent
// until it has a `problem`, which only the user can settle:
// - `{type: 'refused', message, reply}`, with any other fields that the server sent in `reply`;
// - `{type: 'outdated', message, reply}`, which its `reapplyBody` overrides;
// - `{type: 'conflict', field, theirs}`, for an edit of that one field.

export const isWaiting = (write) => !write.problem;

export const isRefused = (write) => write.problem?.type === 'refused';

export const inOrder = (writes) =>
  [...writes].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

const pick = (values, fields) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));

const fieldsOf = (write) => Object.keys(write.body?.changes ?? {});

const withBase = (edit, base) => ({
  ...edit,
  body: { ...edit.body, base: { ...edit.body.base, ...base } },
});

/** The body and overlay of an edit: those of `values` that differ from the record as it was seen. */
export function editOfRecord(record, values) {
  const changes = differences(record, values);
  const fields = Object.keys(changes);
  if (fields.length === 0) return undefined;
  const base = Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
  return { body: { changes, base }, patch: { ids: [record.id], values: changes } };
}

/** Part of an edit. Its id is derived, so that a second tab or a restart makes the same part. */
const partOf = (edit, fields, name) => ({
  ...edit,
  id: `${edit.id}/${name}`,
  body: { ...edit.body, changes: pick(edit.body.changes, fields) },
  patch: edit.patch && { ...edit.patch, values: pick(edit.patch.values, fields) },
});

/** The next edit of a field, if the user made it while looking at this edit's unsent value. */
function successorOf(writes, edit, field) {
  const next = writes
    .slice(writes.findIndex(({ id }) => id === edit.id) + 1)
    .find((write) => isWaiting(write) && write.url === edit.url && fieldsOf(write).includes(field));
  return next && isSameValue(next.body.base[field], edit.body.changes[field]) ? next : undefined;
}

/** Edits that were built on values the server never took, moved to the base of those values. */
function rebasedSuccessors(writes, edit, fields = fieldsOf(edit)) {
  const rebased = new Map();
  for (const field of fields) {
    const next = successorOf(writes, edit, field);
    if (!next) continue;
    rebased.set(next.id, withBase(rebased.get(next.id) ?? next, pick(edit.body.base, [field])));
  }
  return [...rebased.values()];
}

/** The other fields go on in the edit's place, and each conflicting one waits for the user. */
function splitConflict(writes, edit, { current, conflicts }) {
  const others = fieldsOf(edit).filter((field) => !conflicts.includes(field));
  const undecided = conflicts
    .filter((field) => !successorOf(writes, edit, field))
    .map((field) => ({
      ...partOf(edit, [field], field),
      problem: { type: 'conflict', field, theirs: current[field] ?? null },
    }));
  return {
    put: [
      ...(others.length > 0 ? [partOf(edit, others, 'others')] : []),
      ...undecided,
      ...rebasedSuccessors(writes, edit, conflicts),
    ],
    drop: [edit.id],
  };
}

export function setAside(writes, write, { status, message, data }) {
  const { error: _error, current, conflicts, ...reply } = data?.error ? data : {};
  if (current && conflicts?.some((field) => fieldsOf(write).includes(field))) {
    return splitConflict(writes, write, data);
  }
  const type = status === 409 && write.reapplyBody ? 'outdated' : 'refused';
  const problem = { type, message, reply };
  return { put: [{ ...write, problem }, ...rebasedSuccessors(writes, write)] };
}

const recordsOf = ({ patch, create, remove }) => patch?.ids ?? [create?.id ?? remove];

/** Whether a write can go ahead of its turn: no earlier one that waits is about the same record. */
export function canOvertake(writes, write) {
  const own = new Set(recordsOf(write));
  return !writes
    .slice(0, writes.indexOf(write))
    .some((earlier) => isWaiting(earlier) && recordsOf(earlier).some((id) => own.has(id)));
}

export const withdraw = (writes, write) => ({
  put: isWaiting(write) ? rebasedSuccessors(writes, write) : [],
  drop: [write.id],
});

/** A write with a problem, as it goes again. Only a changed request gets a new id. */
function secondTry({ problem, isSeen: _isSeen, ...write }) {
  const id = `${write.id}/again`;
  if (problem.type === 'refused') return write;
  if (problem.type === 'outdated') return { ...write, id, body: write.reapplyBody };
  return { ...withBase(write, { [problem.field]: problem.theirs }), id };
}

/** Sends a write again, and after a create those that were refused for want of its record. */
export function sendAgain(writes, write, order) {
  const dependents = writes.filter(
    (other) => write.create && isRefused(other) && other.url.includes(write.create.id),
  );
  const put = [write, ...dependents].map((each, at) => ({ ...secondTry(each), order: order + at }));
  return { put, drop: put[0].id === write.id ? [] : [write.id] };
}
