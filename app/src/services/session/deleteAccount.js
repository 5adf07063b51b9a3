import { ACCOUNT_GONE_WITHIN } from '../../../../rules/deletion';
import { api } from '../sync/http';
import { useReceipt } from '../ui/receipt';
import { useSession, wipeSession } from './session';

const UNKNOWN =
  'The server did not answer. If it deleted your data, this device is wiped at its next contact. Otherwise nothing has changed';

/** With no reply, the session tells: the deletion ends it, and a refused call then wipes it. */
async function receiptAfterSilence(askedAt) {
  const isStillThere = await api.get('/me').then(
    () => true,
    () => false,
  );
  if (isStillThere)
    throw new Error('Nothing was deleted, as the call did not go through. Try again');
  const { token, lapsed } = useSession.getState();
  if (token || lapsed) throw new Error(UNKNOWN);
  return {
    deletionRequestedAt: new Date(askedAt).toISOString(),
    goneBy: new Date(askedAt + ACCOUNT_GONE_WITHIN).toISOString(),
  };
}

/** Ends in a receipt, or in an error that says what became of the data. */
export async function deleteAccount(soloWorkspaces) {
  const askedAt = Date.now();
  const workspaceIds = soloWorkspaces.map(({ id }) => id);
  const receipt = await api.post('/me/deletion', { workspaceIds }).catch((error) => {
    if (error.isPassing) return receiptAfterSilence(askedAt);
    throw new Error(`Nothing was deleted. ${error.message}`);
  });
  useReceipt.setState({ receipt });
  await wipeSession();
}
