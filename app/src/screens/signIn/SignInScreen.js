import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ErrorText, TextField } from '../../components/common/Fields';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useLinkSignIn } from '../../hooks/signIn';
import { useIncomingLink } from '../../services/incomingLink';

export function SignInScreen() {
  const token = useIncomingLink((incoming) => incoming.link);
  const [displayName, setDisplayName] = useState('');
  const signIn = useLinkSignIn();
  return (
    <WelcomeScreen title="Watchpost" subtitle="Know when production breaks.">
      <TextField
        label="Your name"
        value={displayName}
        onChange={setDisplayName}
        autoComplete="name"
      />
      <ErrorText error={signIn.error} />
      <Button
        label="Sign in"
        busy={signIn.busy}
        onPress={() => signIn.run({ token, displayName })}
      />
    </WelcomeScreen>
  );
}
