import { useState } from 'react';

/** A record, and once it is gone its last copy, so that what is being typed about it stays on screen. */
export function useLastKnown(record) {
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last;
}
