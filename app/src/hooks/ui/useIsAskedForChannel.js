import { onCallAt } from '../../../../rules/onCall';
import { useOnCall } from '../data/onCall';
import { useIsSolo, useProfile } from '../data/workspaces';

/** Whether the on-call card already tells this member that they are hard to reach. */
export function useIsAskedForChannel() {
  const { data, now } = useOnCall();
  const ownId = useProfile()?.id;
  if (useIsSolo() || !data?.rota) return false;
  const isOnCall = onCallAt(data.rota, now).userId === ownId;
  return isOnCall && ['never', 'whileOpen'].includes(data.reach[ownId]);
}
