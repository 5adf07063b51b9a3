import { hostOf } from '../../components/accounts/ServerButton';
import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/common/Fields';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useFollowLinkToServer, useServerUrl } from '../../hooks/data/signIn';
import { useProfile } from '../../hooks/data/workspaces';
import { forgetAllIncoming, useIncomingLink } from '../../services/session/incomingLink';

/** Nothing is sent to a link's server, and nothing of the link to ours, before the answer. */
export function OtherServerScreen() {
  const otherServer = useIncomingLink((incoming) => incoming.server);
  const serverUrl = useServerUrl();
  const follow = useFollowLinkToServer();
  const cost = useProfile() ? ` You will be signed out of ${hostOf(serverUrl)}.` : '';
  return (
    <WelcomeScreen
      title="Use another server?"
      subtitle={`This link is for ${otherServer}. Go on only if you trust that address.${cost}`}
    >
      <ErrorText error={follow.error} />
      <Button label="Use that server" busy={follow.busy} onPress={() => follow.run(otherServer)} />
      <Button label="Cancel" kind="plain" onPress={forgetAllIncoming} />
    </WelcomeScreen>
  );
}
