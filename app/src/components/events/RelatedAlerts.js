import { releaseLabel } from '../../../../rules/deploys';
import { useAlertsOf } from '../../hooks/ui/useAlertsOf';
import { GroupRow, RowGroup } from '../common/RowGroup';

/** Ways from an event to the other alerts of its customer and of its release. */
export function RelatedAlerts({ event: { customer, release } }) {
  const { byCustomer, byRelease } = useAlertsOf();
  if (!customer && !release) return null;
  return (
    <RowGroup>
      {Boolean(customer) && (
        <GroupRow
          icon="person-outline"
          label="Alerts of this customer"
          detail={customer}
          onPress={() => byCustomer(customer)}
        />
      )}
      {Boolean(release) && (
        <GroupRow
          icon="pricetag-outline"
          label="Alerts of this release"
          detail={releaseLabel(release)}
          onPress={() => byRelease(release)}
        />
      )}
    </RowGroup>
  );
}
