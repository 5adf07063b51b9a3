import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

const RETRY_MS = 1000;

/**
 * iOS refuses a modal while the system shows one of its own, such as the share sheet, and React
 * Native neither says so nor asks again. This one mounts anew until it has been shown.
 */
export function PatientModal(props) {
  const [attempt, setAttempt] = useState(0);
  const [isWaiting, setWaiting] = useState(Platform.OS === 'ios');
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setAttempt(attempt + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, attempt]);
  return <Modal key={attempt} onShow={() => setWaiting(false)} {...props} />;
}
