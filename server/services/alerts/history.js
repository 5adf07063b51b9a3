import { randomUUID } from 'node:crypto';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { forbidden, notFound } from '../../core/errors.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { readPage } from '../../db/paging.js';
import { changeAlert, lockAlert, reviseAlert } from './records.js';

const NEWEST_FIRST = [
  ['alert_history.version', 'desc'],
  ['alert_history.id', 'desc'],
];

const entries = (db) =>
  db
    .selectFrom('alert_history')
    .leftJoin('users', 'users.id', 'alert_history.actorId')
    .selectAll('alert_history')
    .select((eb) =>
      eb
        .case()
        .when('actorId', 'is not', null)
        .then(eb.fn.coalesce('users.displayName', eb.val(FORMER_MEMBER)))
        .end()
        .as('actorName'),
    );

export const listHistory = ({ db }, alertId, paging) =>
  readPage(entries(db).where('alertId', '=', alertId), NEWEST_FIRST, paging);

export const readNote = ({ db }, id) =>
  entries(db)
    .where('alert_history.id', '=', id)
    .where('kind', '=', 'note')
    .executeTakeFirstOrThrow(() => notFound('That note'));

export async function addNote(tx, call, { id = randomUUID(), body }) {
  const entry = { id, kind: 'note', actorId: call.userId, details: { body } };
  await changeAlert(tx, await lockAlert(tx, call), {}, entry);
  return { id };
}

export async function deleteNote(tx, { id, projectId, userId }) {
  const note = await readNote(tx, id);
  if (note.actorId !== userId) throw forbidden('Only its author can delete a note');
  const alert = await lockAlert(tx, { id: note.alertId, projectId });
  await deleteRecord(tx, 'alert_history', note);
  await reviseAlert(tx, alert, {});
}
