import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAlerts } from '../../hooks/data/alerts';
import { useProject } from '../../hooks/data/workspaces';
import { useOpenRow } from '../../hooks/ui/splitView';
import { describeSelection, useAlertSelection } from '../../hooks/ui/useAlertSelection';
import { useHandling } from '../../hooks/ui/useHandling';
import { useSteadyRows } from '../../hooks/ui/useSteadyRows';
import { placeNewAlerts } from '../../services/sync/newAlerts';
import { hideToast } from '../../services/ui/toast';
import { PagedList } from '../common/PagedList';
import { AlertRow } from './AlertRow';
import { BulkBar } from './BulkBar';
import { ListHeading, ListLinks, SelectionLinks } from './ListHeading';

/** The alerts that pass `filters`. Give it a new `key` when they change. */
export function AlertList({ filters, empty, onSort }) {
  const scroller = useRef(null);
  const list = useAlerts(filters);
  useEffect(placeNewAlerts, []);
  const selection = useAlertSelection();
  const { isHandled, inputs, onScroll } = useHandling();
  const steady = useSteadyRows(list, filters, isHandled || Boolean(selection.picked));
  const isReadOnly = useProject(filters.projectId)?.archived;
  const selected =
    selection.picked && steady.rows && describeSelection(selection.picked, steady, filters);
  const { openId, open } = useOpenRow(steady.rows, scroller, 'AlertDetail');

  function startSelecting() {
    // It would cover the buttons.
    hideToast();
    selection.selectNone();
  }

  function catchUp() {
    steady.catchUp();
    scroller.current.scrollToOffset({ offset: 0, animated: false });
  }

  function scrolled(event) {
    onScroll(event);
    steady.lookAt(scroller.current.getFirstVisibleIndex());
  }

  async function refetch() {
    await list.refetch();
    steady.catchUp();
  }

  return (
    <>
      <ListHeading
        total={list.total}
        isAtLeast={!list.firstPage}
        steady={steady}
        onCatchUp={catchUp}
      >
        {selected ? (
          <SelectionLinks count={selected.count} steady={steady} selection={selection} />
        ) : (
          <ListLinks sort={filters.sort} onSort={onSort} onSelect={!isReadOnly && startSelecting} />
        )}
      </ListHeading>
      <GestureHandlerRootView style={styles.fill} {...inputs}>
        <PagedList
          ref={scroller}
          list={{ ...list, data: steady.rows, refetch }}
          onScroll={scrolled}
          empty={empty}
          renderRecord={({ alert, hasLeft }) => (
            <AlertRow
              alert={alert}
              hasLeft={hasLeft}
              isReadOnly={isReadOnly}
              isSelected={selected ? selection.has(alert) : undefined}
              isOpen={alert.id === openId}
              onOpen={open}
              onToggle={selection.toggle}
            />
          )}
        />
      </GestureHandlerRootView>
      {selected && steady.rows.length > 0 && (
        <BulkBar selection={selected} onDone={selection.end} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
