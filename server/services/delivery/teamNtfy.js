import { randomBytes } from 'node:crypto';
import { conflict } from '../../core/errors.js';
import { addChannel } from './channels.js';
import { lockOutbox } from './outbox.js';
import { readDestinations } from './recipients.js';
import { sendTestTo } from './requestedPushes.js';

/** Gives a member a topic that nobody can guess on the team's ntfy server, once, and tests it. */
export async function setUpTopic(tx, userId) {
  const { ntfyUrl } = tx.settings;
  if (!ntfyUrl) {
    throw conflict('This server has no ntfy server named. The operator can set WATCHPOST_NTFY_URL');
  }
  await lockOutbox(tx);
  const start = `${ntfyUrl}/watchpost-`;
  const url = start + randomBytes(16).toString('hex');
  const { id } =
    (await readDestinations(tx, [userId])).find(
      ({ kind, address }) => kind === 'ntfy' && address.startsWith(start),
    ) ?? (await addChannel(tx, userId, { kind: 'ntfy', url }));
  await sendTestTo(tx, { userId, id });
  return { id };
}
