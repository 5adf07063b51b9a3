import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BesideContext, PaneContext, useOpenRecord } from '../../hooks/ui/splitView';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { useKeys } from '../../hooks/ui/useKeys';
import { dropFocus } from '../../services/platform/keys';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

/**
 * A tab's `list` with, on a wide screen, `renderDetail(id, open)` of its open row beside it.
 * A window that narrows keeps the detail, and whatever was typed there. The list calls `useOpenRow`.
 */
export function SplitView({ list, renderDetail, placeholder }) {
  const { colors } = useTheme();
  const isBeside = useIsWide();
  const { openId, open, hold } = useOpenRecord();
  const [{ previous, next }, setNeighbours] = useState({});
  const [width, setWidth] = useState();
  const beside = useMemo(
    () => (isBeside ? { width, openId, open, setNeighbours } : null),
    [isBeside, width, openId, open],
  );

  function stepTo(id) {
    if (!isBeside || !id) return undefined;
    return () => {
      // A row that kept the focus would take the next key for itself.
      dropFocus();
      open(id);
    };
  }
  const pane = {
    isBeside,
    hold,
    previous: stepTo(previous),
    next: stepTo(next),
    close: () => open(isBeside ? (next ?? previous) : undefined),
  };
  useKeys({ j: pane.next, k: pane.previous });
  useBackButton(!isBeside && openId ? pane.close : undefined);

  return (
    <View style={[styles.split, { backgroundColor: colors.page }]}>
      {(isBeside || !openId) && (
        <View
          style={isBeside ? styles.list : styles.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <BesideContext value={beside}>{list}</BesideContext>
        </View>
      )}
      {(isBeside || Boolean(openId)) && (
        <View
          testID="detail-pane"
          style={[styles.fill, isBeside && styles.ruled, { borderColor: colors.border }]}
        >
          <PaneContext value={pane}>
            {openId ? (
              renderDetail(openId, open)
            ) : (
              <Text color="secondary" style={styles.placeholder}>
                {placeholder}
              </Text>
            )}
          </PaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: '32%', minWidth: 360, maxWidth: 460 },
  fill: { flex: 1, minWidth: 0 },
  placeholder: { margin: 'auto' },
  ruled: { borderLeftWidth: 1 },
});
