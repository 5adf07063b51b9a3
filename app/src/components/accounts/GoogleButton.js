import { useState } from 'react';
import { useGoogleSignIn, useSignInOptions } from '../../hooks/data/signIn';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Fields';
import { Notice } from '../common/Notice';

const HOW_TO_ENABLE_GOOGLE =
  'Google sign-in is not set up on this server. To enable it, the operator creates an OAuth client for a web application in Google Cloud and sets WATCHPOST_GOOGLE_CLIENT_IDS.';

export function GoogleButton() {
  const isOff = useSignInOptions().data?.google === false;
  const open = useGoogleSignIn();
  const [isExplained, setExplained] = useState(false);
  return (
    <>
      <Button
        label="Continue with Google"
        icon="logo-google"
        busy={open.busy}
        onPress={() => (isOff ? setExplained(true) : open.run())}
      />
      {isOff && isExplained && <Notice tone="sky">{HOW_TO_ENABLE_GOOGLE}</Notice>}
      <ErrorText error={open.error} />
    </>
  );
}
