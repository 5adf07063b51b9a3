import { NameForm } from '../../components/accounts/NameForm';
import { OpenInApp } from '../../components/accounts/OpenInApp';
import { Waiting } from '../../components/accounts/Waiting';
import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/common/Fields';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useLinkPreview, useLinkSignIn } from '../../hooks/data/signIn';
import { useProfile } from '../../hooks/data/workspaces';
import { forgetIncoming, useIncomingLink } from '../../services/session/incomingLink';

const leave = () => forgetIncoming('link');

/** Opening a link spends nothing, so a chat app's preview or a scanner cannot use it up. */
export function LinkSignInScreen() {
  const link = useIncomingLink((incoming) => incoming.link);
  const profile = useProfile();
  const { data: account, error, refetch } = useLinkPreview(link);
  const signIn = useLinkSignIn(link);
  const below = <OpenInApp path="sign-in" tokens={{ link }} />;

  if (!account) {
    return (
      <Waiting
        title="Checking your link"
        failedTitle="This link no longer works"
        error={error}
        onRetry={refetch}
        onLeave={leave}
      />
    );
  }
  if (!account.userId) {
    return (
      <WelcomeScreen
        title="Welcome to Watchpost"
        subtitle="Create this server’s first account."
        below={below}
      >
        <NameForm button="Sign in" create={signIn} />
      </WelcomeScreen>
    );
  }
  if (account.userId === profile?.id) {
    return (
      <WelcomeScreen
        title="Already signed in"
        subtitle="The link still works on another device."
        below={below}
      >
        <Button label="Continue" onPress={leave} />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen
      title={`Sign in as ${account.displayName}`}
      subtitle={
        profile
          ? `This signs ${profile.displayName} out of this device.`
          : 'Go on only if this is your own account.'
      }
      below={below}
    >
      <ErrorText error={signIn.error} />
      <Button label="Sign in" busy={signIn.busy} onPress={signIn.run} />
      <Button label="Cancel" kind="plain" onPress={leave} />
    </WelcomeScreen>
  );
}
