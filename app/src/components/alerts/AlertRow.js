import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isOffered } from '../../../../rules/alerts';
import { ALERT_ACTION_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { triageWithUndo } from '../../hooks/data/alerts';
import { useSwipe } from '../../hooks/ui/useSwipe';
import { ListCard } from '../common/Card';
import { AlertSummaryLines } from './AlertSummaryLines';
import { SwipeActions } from './SwipeActions';

/** What a swipe does is also a key in a browser, and an action in a phone's screen reader. */
const KEYS = { acknowledge: 'a', resolve: 'r', select: 'x' };

const labelOf = (action) => ALERT_ACTION_LOOKS[action]?.label ?? 'Select';

/** `isSelected` is undefined outside selection. A row that `hasLeft` no longer fits the list. */
export const AlertRow = memo(function Row({
  alert,
  hasLeft,
  isReadOnly,
  isSelected,
  isOpen,
  onOpen,
  onToggle,
}) {
  const isSelecting = isSelected !== undefined;
  const isAvailable = (action) =>
    action === 'select' || (!isSelecting && !hasLeft && isOffered(action, alert));
  const actions = isReadOnly ? [] : Object.keys(KEYS).filter(isAvailable);

  function perform(action) {
    if (!actions.includes(action)) return;
    if (action === 'select') onToggle(alert);
    else triageWithUndo(alert, action);
  }

  function onKeyDown(event) {
    const { key, repeat, ctrlKey, metaKey, altKey } = event;
    if (repeat || ctrlKey || metaKey || altKey) return;
    // Or the alert that is open beside the list would take the same key.
    if (Object.values(KEYS).includes(key)) event.preventDefault();
    perform(key === ' ' && isSelecting ? 'select' : actions.find((name) => KEYS[name] === key));
  }

  const swipe = useSwipe({
    id: alert.id,
    right: actions.find((action) => action === 'acknowledge'),
    left: actions.find((action) => action === 'resolve'),
    onAction: perform,
  });

  return (
    <SwipeActions swipe={swipe}>
      <ListCard
        testID="alert-row"
        tone={hasLeft ? 'grey' : SEVERITY_LOOKS[alert.severity].tone}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-current={isOpen}
        selected={isSelected ?? isOpen}
        onPress={() => swipe.isSwiping() || (isSelecting ? onToggle(alert) : onOpen(alert.id))}
        onLongPress={() => swipe.isSwiping() || perform('select')}
        onKeyDown={onKeyDown}
        aria-keyshortcuts={actions.map((action) => KEYS[action]).join(' ')}
        accessibilityActions={actions.map((name) => ({ name, label: labelOf(name) }))}
        onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
        style={styles.card}
      >
        <AlertSummaryLines alert={alert} hasLeft={hasLeft} isSelected={isSelected} />
      </ListCard>
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 9, userSelect: 'none' },
});
