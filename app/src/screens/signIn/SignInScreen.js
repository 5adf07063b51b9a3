import { StyleSheet } from 'react-native';
import { GoogleButton } from '../../components/accounts/GoogleButton';
import { PasteLinkButton, WHERE_TO_GET_A_LINK } from '../../components/accounts/PasteLinkButton';
import { ServerButton } from '../../components/accounts/ServerButton';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useSession } from '../../services/session/session';

export function SignInScreen() {
  const { serverUrl, lapsed } = useSession();
  return (
    <WelcomeScreen
      title="Watchpost"
      subtitle="Know when production breaks."
      below={Boolean(serverUrl) && <ServerButton />}
    >
      {Boolean(lapsed) && (
        <Notice>
          Your session has expired. Sign in again, and any unsent changes will go out.
        </Notice>
      )}
      {serverUrl ? <GoogleButton /> : <ServerButton />}
      <PasteLinkButton label="Use a link" kind="secondary" icon="link-outline" />
      <Text variant="small" color="secondary" style={styles.centred}>
        {WHERE_TO_GET_A_LINK}
      </Text>
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
