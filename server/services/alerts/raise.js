import { foldCase } from '../../../rules/text.js';
import { archived } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { prepareEvent } from '../../sources/event.js';
import { lockProject } from '../scope/locks.js';
import { storeEvents } from './storeEvents.js';

// By the status that the alert had before.
const OUTCOMES = { open: 'joined', acknowledged: 'joined', muted: 'unmuted', resolved: 'reopened' };

/**
 * Raises an alert by hand, as an event whose fingerprint is its title. It may join, unmute or
 * reopen an earlier alert of that title, and then resolves to that alert's id, not the one given.
 */
export async function raiseAlert(tx, { projectId, userId }, { id, title, message, ...fields }) {
  const project = await lockProject(tx, projectId);
  if (project.archived) throw archived();
  const fingerprint = `manual:${sha256(foldCase(title)).slice(0, 32)}`;
  const event = prepareEvent(
    { ...fields, title, message: message ?? title, fingerprint, eventId: id },
    { source: 'manual', receivedAt: tx.clock.now() },
  );
  const earlier = await tx.db
    .selectFrom('alerts')
    .select(['id', 'status'])
    .where('projectId', '=', projectId)
    .where('groupKey', '=', event.groupKey)
    .execute();
  const [alertId] = await storeEvents(tx, project, [{ ...event, alertId: id, actorId: userId }]);
  const before = earlier.find((alert) => alert.id === alertId);
  return { id: alertId, outcome: before ? OUTCOMES[before.status] : 'opened' };
}
