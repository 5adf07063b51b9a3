import { foldCase } from '../../../rules/text.js';
import { archived } from '../../core/errors.js';
import { sha256 } from '../../core/tokens.js';
import { prepareEvent } from '../../sources/event.js';
import { lockProject } from '../scope/locks.js';
import { storeEvents } from './storeEvents.js';

/**
 * Raises an alert by hand, as an event whose fingerprint is its title. It may join or reopen an
 * earlier alert of that title, and then resolves to that alert's id instead of the one given.
 */
export async function raiseAlert(tx, { projectId, userId }, { id, title, message, ...fields }) {
  const project = await lockProject(tx, projectId);
  if (project.archived) throw archived();
  const fingerprint = `manual:${sha256(foldCase(title)).slice(0, 32)}`;
  const event = prepareEvent(
    { ...fields, title, message: message ?? title, fingerprint, eventId: id },
    { source: 'manual', receivedAt: tx.clock.now() },
  );
  const [alertId] = await storeEvents(tx, project, [{ ...event, alertId: id, actorId: userId }]);
  return { id: alertId };
}
