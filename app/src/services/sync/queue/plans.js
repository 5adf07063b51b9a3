import { differences, isSameValue } from '../../../../../rules/edits.js';
import { dependentsOf, fieldsOf, isFellowEdit, ownValuesOf, remembering } from './related.js';

// What becomes of the stored writes at each step, as `{put, drop}`. A write waits to be sent
// until it has a `problem`, which only the user can settle:
// - `{type: 'refused', status, message, reply}`, with the server's other fields in `reply`;
// - `{type: 'outdated', message, reply}`, which its `reapplyBody` or `reapplyUrl` overrides;
// - `{type: 'conflict', field, theirs}`, for an edit of that one field.

export const isWaiting = (write) => !write.problem;

export const isRefused = (write) => write.problem?.type === 'refused';

export const inOrder = (writes) =>
  [...writes].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

const pick = (values, fields) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));

const idsOf = (writes) => writes.map(({ id }) => id);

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
    .find(
      (write) => isWaiting(write) && isFellowEdit(edit, write) && fieldsOf(write).includes(field),
    );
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

/** A conflict with a value of the user's own is none: the edit goes again, from that value. */
function settleConflict(writes, edit, { current, conflicts }) {
  const own = conflicts.filter((field) =>
    ownValuesOf(writes, edit, field).some((value) => isSameValue(value, current[field])),
  );
  if (own.length === 0) return splitConflict(writes, edit, { current, conflicts });
  return {
    put: [{ ...withBase(edit, pick(current, own)), id: `${edit.id}/own` }],
    drop: [edit.id],
  };
}

const BLOCKED = {
  type: 'refused',
  message: 'It goes with a new record that is not sent',
  reply: {},
};

export function setAside(writes, write, { status, message, data }) {
  const { error: _error, current, conflicts, ...reply } = data?.error ? data : {};
  if (current && conflicts?.some((field) => fieldsOf(write).includes(field))) {
    return settleConflict(writes, write, data);
  }
  const type = status === 409 && (write.reapplyBody || write.reapplyUrl) ? 'outdated' : 'refused';
  const blocked = dependentsOf(writes, write).filter(isWaiting);
  return {
    put: [
      ...blocked.map((dependent) => ({ ...dependent, problem: BLOCKED })),
      { ...write, problem: { type, status, message, reply } },
      ...rebasedSuccessors(writes, write),
    ],
  };
}

export const markSent = (writes, write) => ({ put: remembering(writes, write), drop: [write.id] });

const recordsOf = ({ patch, create, remove }) => patch?.ids ?? [create?.id ?? remove];

/** Whether a write can go ahead of its turn: no earlier one that waits is about the same record. */
export function canOvertake(writes, write) {
  const own = new Set(recordsOf(write));
  return !writes
    .slice(0, writes.indexOf(write))
    .some((earlier) => isWaiting(earlier) && recordsOf(earlier).some((id) => own.has(id)));
}

/** Takes a write out, with all that needs the record that it creates. It may have arrived unanswered. */
export function withdraw(writes, write) {
  const rebased = isWaiting(write) ? rebasedSuccessors(writes, write) : [];
  const others = writes.map((other) => rebased.find(({ id }) => id === other.id) ?? other);
  return { put: remembering(others, write), drop: idsOf([...dependentsOf(writes, write), write]) };
}

/** A write with a problem, as it goes again. Only a changed request gets a new id. */
function secondTry({ problem, isSeen: _isSeen, ...write }) {
  const id = `${write.id}/again`;
  if (problem.type === 'refused') return write;
  if (problem.type === 'conflict') {
    return { ...withBase(write, { [problem.field]: problem.theirs }), id };
  }
  return {
    ...write,
    id,
    url: write.reapplyUrl ?? write.url,
    body: write.reapplyBody ?? write.body,
  };
}

/** Puts writes that were set aside at the end of the queue, in their order, and drops the `replaced`. */
function requeue(writes, order, replaced = writes) {
  const put = writes.map((write, at) => ({ ...secondTry(write), order: order + at }));
  return { put, drop: idsOf(replaced).filter((id) => !idsOf(put).includes(id)) };
}

const refusedDependents = (writes, write) => inOrder(dependentsOf(writes, write).filter(isRefused));

/** Sends a write again, with what waited for it and the record's edits that met the same refusal. */
export function sendAgain(writes, write, order) {
  const isRefusedAlike = (other) =>
    isRefused(other) &&
    isFellowEdit(write, other) &&
    other.problem.message === write.problem.message;
  const alike = writes.filter((other) => other === write || isRefusedAlike(other));
  return requeue([...alike, ...refusedDependents(writes, write)], order);
}

/** Sends a refused create in a new form, which takes the place of that record's edits too. */
export function sendAmended(writes, write, order, amendment) {
  const dependents = refusedDependents(writes, write);
  const amended = { ...write, ...amendment, id: `${write.id}/amended` };
  const kept = dependents.filter(({ patch }) => !patch?.ids.includes(write.create.id));
  return requeue([amended, ...kept], order, [write, ...dependents]);
}
