import * as z from 'zod';
import { conflictingFields, differences } from '../../rules/edits.js';
import { conflict } from '../core/errors.js';

/** The changes of an edit that alter the row. If any conflicts, refuses with the server's copy. */
export function acceptedChanges(view, row, edit) {
  const current = z.encode(view, row);
  const conflicts = conflictingFields(current, edit);
  if (conflicts.length > 0) {
    throw conflict(`Someone else has changed ${conflicts.join(', ')}`, { current, conflicts });
  }
  return differences(current, edit.changes);
}
