import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { reachableStatuses } from '../../../../rules/items';
import { ITEM_STATUS_LOOKS } from '../../config/workLooks';
import { editItem } from '../../hooks/data/items';
import { lightHaptic } from '../../services/platform/haptics';
import { optionsOf } from '../../utils/options';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { OptionSheet } from '../common/Sheet';

const NEXT_MOVES = {
  todo: { label: 'Start', icon: 'play', to: 'in_progress' },
  in_progress: { label: 'Send to review', icon: 'search', to: 'in_review' },
  in_review: { label: 'Mark done', icon: 'checkmark', to: 'done' },
  done: { label: 'Close', icon: 'lock-closed', to: 'closed' },
  closed: { label: 'Reopen', icon: 'refresh', to: 'todo', kind: 'secondary' },
};

const VERDICTS = [
  { label: 'Verified', icon: 'checkmark-done', to: 'closed' },
  { label: 'Still broken', icon: 'refresh', to: 'todo', kind: 'secondary' },
];

/** The usual next step as a button, beside every status that the item may take. */
export function StatusActions({ item }) {
  const [isChoosing, setChoosing] = useState(false);
  function change(values) {
    lightHaptic();
    editItem(item, values);
  }
  if (item.cancelled) {
    const restore = () => change({ cancelled: false });
    return <Button small kind="secondary" label="Restore" icon="refresh" onPress={restore} />;
  }
  // The two verdicts are the only moves that a done bug has.
  const awaitsVerdict = item.type === 'bug' && item.status === 'done';
  return (
    <Row wrap>
      {(awaitsVerdict ? VERDICTS : [NEXT_MOVES[item.status]]).map(({ to, ...button }) => (
        <Button
          key={to}
          small
          {...button}
          onPress={() => change({ status: to })}
          style={styles.button}
        />
      ))}
      {!awaitsVerdict && item.status !== 'closed' && (
        <Button
          small
          kind="secondary"
          label="Change status"
          onPress={() => setChoosing(true)}
          style={styles.button}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title="Change status"
          options={optionsOf(ITEM_STATUS_LOOKS, reachableStatuses(item.status))}
          value={item.status}
          onChoose={(status) => change({ status })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
