import { useNavigation } from '@react-navigation/native';
import { ALERT_STATUSES } from '../../../../rules/alerts';
import { useChoice } from './useChoice';

/** Opens every alert of a customer or a release. Earlier filters go, as they could hide some. */
export function useAlertsOf() {
  const navigation = useNavigation();
  const [, choose] = useChoice('alertFilters');

  function open(filter) {
    choose({ status: ALERT_STATUSES, ...filter });
    navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
  }

  return {
    byCustomer: (user) => open({ user: String(user) }),
    byRelease: (release, projectId) => open({ release, projectId }),
  };
}
