import { useEffect } from 'react';
import { Waiting } from '../../components/accounts/Waiting';
import { useFinishGoogle } from '../../hooks/data/signIn';
import { forgetIncoming, useIncomingLink } from '../../services/session/incomingLink';

export function GoogleReturnScreen() {
  const idToken = useIncomingLink((incoming) => incoming.google);
  const { run, error } = useFinishGoogle();
  useEffect(() => {
    if (idToken !== undefined) run(idToken);
  }, [run, idToken]);
  return (
    <Waiting
      title="Checking with Google"
      failedTitle="That did not work"
      error={error}
      onLeave={() => forgetIncoming('google')}
    />
  );
}
