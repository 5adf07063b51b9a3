import { useNavigation } from '@react-navigation/native';
import { useSignOut } from '../../hooks/data/profile';
import { useLinkGoogle, useServerUrl, useSignInOptions } from '../../hooks/data/signIn';
import { useProfile } from '../../hooks/data/workspaces';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { hostOf } from './ServerButton';

function GoogleRow() {
  const { id, hasGoogle, email } = useProfile();
  const isOff = useSignInOptions().data?.google === false;
  const open = useLinkGoogle(id);
  if (hasGoogle) return <GroupRow icon="logo-google" label="Google is linked" detail={email} />;
  return (
    <GroupRow
      icon="logo-google"
      label="Link Google"
      detail={isOff ? 'Not set up on this server' : 'Sign in anywhere without a link'}
      onPress={isOff ? undefined : open.run}
    />
  );
}

export function AccountRows() {
  const { navigate } = useNavigation();
  const signOut = useSignOut();
  return (
    <RowGroup title="Account" note={`Signed in to ${hostOf(useServerUrl())}`}>
      <GroupRow icon="phone-portrait-outline" label="Devices" onPress={() => navigate('Devices')} />
      <GoogleRow />
      <GroupRow icon="log-out-outline" label="Sign out" trailing={false} onPress={signOut.run} />
    </RowGroup>
  );
}
