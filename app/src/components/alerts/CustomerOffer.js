import { StyleSheet, View } from 'react-native';
import { ALERT_STATUSES } from '../../../../rules/alerts';
import { isWholeAddress } from '../../../../rules/impact';
import { SPACE } from '../../theme/tokens';
import { GroupRow, RowGroup } from '../common/RowGroup';

/** Search reads an alert's own words, among which its customers are not. */
export function CustomerOffer({ q, onChange }) {
  if (!isWholeAddress(q)) return null;
  return (
    <View style={styles.offer}>
      <RowGroup>
        <GroupRow
          icon="person-outline"
          label="Show this customer’s alerts"
          detail={q.trim()}
          onPress={() => onChange({ user: q.trim(), q: undefined, status: ALERT_STATUSES })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: SPACE.gutter, paddingTop: 6 } });
