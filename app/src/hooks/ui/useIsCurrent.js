import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../../services/sync/connection';
import { useFetchTime } from './useFetchTime';

/** Whether the screen's records were fetched since this device could last have missed a change. */
export function useIsCurrent({ error, refetch }) {
  const online = useConnection((connection) => connection.online);
  const [doubtedAt, setDoubtedAt] = useState(Date.now);
  useEffect(() => {
    const doubt = () => setDoubtedAt(Date.now());
    const waking = AppState.addEventListener('change', (state) => state === 'active' && doubt());
    const stop = useConnection.subscribe((now, before) => before.online && !now.online && doubt());
    return () => {
      waking.remove();
      stop();
    };
  }, []);
  useEffect(() => {
    if (online) refetch({ cancelRefetch: false });
  }, [doubtedAt, online, refetch]);
  return useFetchTime() >= doubtedAt && online && !error;
}
