import { StyleSheet, View } from 'react-native';
import { ALERT_STATUSES } from '../../../../rules/alerts';
import { isWholeAddress } from '../../../../rules/impact';
import { SPACE } from '../../theme/tokens';
import { GroupRow, RowGroup } from '../common/RowGroup';

const VERSION = /^(?:\S+@)?v?\d+\.\d+\.\d+(?:[-+]\S+)?$/;

/** The filter that a typed text is likely to mean, if any. Search reads only an alert's own words. */
export function offerFor(q = '') {
  if (isWholeAddress(q))
    return { filter: 'user', icon: 'person-outline', label: 'Show this customer’s alerts' };
  if (VERSION.test(q.trim()))
    return { filter: 'release', icon: 'rocket-outline', label: 'Show this release’s alerts' };
  return undefined;
}

export function FilterOffer({ q, onChange }) {
  const offer = offerFor(q);
  if (!offer) return null;
  return (
    <View style={styles.offer}>
      <RowGroup>
        <GroupRow
          icon={offer.icon}
          label={offer.label}
          detail={q.trim()}
          onPress={() =>
            onChange({ [offer.filter]: q.trim(), q: undefined, status: ALERT_STATUSES })
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: SPACE.gutter, paddingTop: 6 } });
