import { ACTIVE_STATUSES } from '../../../../rules/alerts';
import { AlertRow } from '../../components/alerts/AlertRow';
import { Pills } from '../../components/common/Chips';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { ALERT_STATUS_LOOKS } from '../../config/alertLooks';
import { useAlerts } from '../../hooks/alerts';
import { useChoice } from '../../hooks/useChoice';
import { optionsOf } from '../../utils/options';

const STATUS_PILLS = [{ value: 'active', label: 'Active' }, ...optionsOf(ALERT_STATUS_LOOKS)];

export function AlertsScreen({ navigation }) {
  const [status, setStatus] = useChoice('alertStatus', 'active');
  const alerts = useAlerts({ status: status === 'active' ? ACTIVE_STATUSES : [status] });
  const open = ({ id }) => navigation.navigate('AlertDetail', { id });
  return (
    <TabScreen title="Alerts" still>
      <Pills label="Status" options={STATUS_PILLS} value={status} onChange={setStatus} />
      <PagedList
        list={alerts}
        renderRecord={(alert) => <AlertRow alert={alert} onOpen={open} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title="All clear"
            message="New alerts appear here as they happen."
          />
        }
      />
    </TabScreen>
  );
}
