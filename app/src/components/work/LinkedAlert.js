import { useNavigation } from '@react-navigation/native';
import { canApply } from '../../../../rules/alerts';
import { isFinished } from '../../../../rules/items';
import { ALERT_STATUS_LOOKS } from '../../config/alertLooks';
import { triageWithUndo, useAlert } from '../../hooks/data/alerts';
import { FactRow } from '../common/Facts';
import { Notice } from '../common/Notice';

export function LinkedAlertRow({ alertId }) {
  const navigation = useNavigation();
  const alert = useAlert(alertId).data;
  return (
    <FactRow
      icon="notifications-outline"
      label={alert ? `Linked alert · ${ALERT_STATUS_LOOKS[alert.status].label}` : 'Linked alert'}
      value={alert?.title ?? 'Open the alert'}
      onPress={() => navigation.navigate('AlertDetail', { id: alertId })}
    />
  );
}

/** Once a linked bug is finished, offers to resolve its alert. */
export function ResolveOffer({ item }) {
  const alert = useAlert(item.alertId).data;
  const isFixed = isFinished(item.status) && !item.cancelled;
  if (!isFixed || !alert || !canApply('resolve', alert.status)) return null;
  return (
    <Notice
      tone="green"
      icon="checkmark-circle"
      action={{ label: 'Resolve the alert', onPress: () => triageWithUndo(alert, 'resolve') }}
    >
      This bug is finished, but its alert is still {alert.status}.
    </Notice>
  );
}
