import { useEffect } from 'react';
import { GoogleButton } from '../../components/accounts/GoogleButton';
import { NameForm } from '../../components/accounts/NameForm';
import { OpenInApp } from '../../components/accounts/OpenInApp';
import { PasteLinkButton } from '../../components/accounts/PasteLinkButton';
import { Waiting } from '../../components/accounts/Waiting';
import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/common/Fields';
import { Loaded } from '../../components/common/States';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { ROLE_LOOKS } from '../../config/roleLooks';
import { forgetInvite, useAcceptInvite, useInvitePreview } from '../../hooks/data/invites';
import { useInviteSignUp, useSignInOptions } from '../../hooks/data/signIn';
import { useProfile } from '../../hooks/data/workspaces';
import { useIncomingLink } from '../../services/session/incomingLink';

const UNKNOWN_INVITE = {
  message: 'The link is incomplete, or its workspace was deleted. Ask for a new one',
};

function Checking({ error, ...waiting }) {
  return (
    <Waiting
      failedTitle="This invite no longer works"
      error={error?.status === 404 ? UNKNOWN_INVITE : error}
      onLeave={forgetInvite}
      {...waiting}
    />
  );
}

function SignInFirst({ token }) {
  const signUp = useInviteSignUp(token);
  useEffect(() => void useIncomingLink.setState({ isInviteWanted: true }), [token]);
  return (
    <Loaded query={useSignInOptions()}>
      {({ google }) => (
        <>
          {google ? (
            <GoogleButton />
          ) : (
            <NameForm button="Create account and join" create={signUp} />
          )}
          <PasteLinkButton
            label={google ? 'Use a sign-in link' : 'I already have an account'}
            kind="secondary"
          />
        </>
      )}
    </Loaded>
  );
}

function Join({ token, profile }) {
  const accept = useAcceptInvite(token);
  return (
    <>
      <ErrorText error={accept.error} />
      <Button label={`Join as ${profile.displayName}`} busy={accept.busy} onPress={accept.run} />
    </>
  );
}

/** Whoever signed in for the sake of an invite is not asked a second time. */
function JoinAtOnce({ token }) {
  const { run, error } = useAcceptInvite(token);
  useEffect(() => run(), [run]);
  return <Checking title="Joining" error={error} onRetry={run} />;
}

/** The invite may have been spent by this device's own sign-up, whose reply never came. */
function ResumeSignUp({ signUp }) {
  const { run, error } = useInviteSignUp(signUp.token);
  const { displayName } = signUp;
  useEffect(() => run({ displayName }), [run, displayName]);
  return <Checking title="Joining" error={error} onRetry={() => run({ displayName })} />;
}

function Offer({ token, profile }) {
  const { data: invite, error, refetch } = useInvitePreview(token);
  const signUp = useIncomingLink((incoming) => incoming.signUp);
  const isClosed = error?.status === 409;
  // Accepting a closed invite lets a member in, and tells anyone else why it is closed.
  if (isClosed && profile) return <JoinAtOnce token={token} />;
  if (isClosed && signUp?.token === token) return <ResumeSignUp signUp={signUp} />;
  if (!invite) return <Checking title="Opening your invite" error={error} onRetry={refetch} />;
  const opening = invite.inviterName ? `${invite.inviterName} invites you` : 'You are invited';
  return (
    <WelcomeScreen
      title={`Join ${invite.workspaceName}`}
      subtitle={`${opening} as ${ROLE_LOOKS[invite.role].phrase}.`}
      below={
        <>
          <OpenInApp path="invite" tokens={{ invite: token }} />
          <Button label="Not now" kind="plain" small onPress={forgetInvite} />
        </>
      }
    >
      {profile ? <Join token={token} profile={profile} /> : <SignInFirst token={token} />}
    </WelcomeScreen>
  );
}

export function InviteScreen() {
  const { invite: token, isInviteWanted } = useIncomingLink();
  const profile = useProfile();
  const Step = profile && isInviteWanted ? JoinAtOnce : Offer;
  return token && <Step key={token} token={token} profile={profile} />;
}
