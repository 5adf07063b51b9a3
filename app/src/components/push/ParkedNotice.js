import { useNavigation } from '@react-navigation/native';
import { useDestinations } from '../../hooks/data/push';
import { Notice } from '../common/Notice';

/** For a member whose parked channel may have been the only way to tell them so. */
export function ParkedNotice() {
  const navigation = useNavigation();
  if (!useDestinations().data?.some(({ status }) => status === 'parked')) return null;
  const action = { label: 'Mend it', onPress: () => navigation.navigate('Notifications') };
  return (
    <Notice tone="rose" icon="warning" action={action}>
      One of your channels refuses Watchpost’s access, and gets no alerts.
    </Notice>
  );
}
