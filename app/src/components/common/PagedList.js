import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWhileFocused } from '../../hooks/ui/useWhileFocused';
import { COLUMN, SPACE } from '../../theme/tokens';
import { PartialNotice } from './PartialNotice';
import { NotLoaded, Skeleton } from './States';

// The list's default on a phone. In a browser it is twice this, and a third of the rows go unseen.
const DRAW_DISTANCE = 250;

const Gap = () => <View style={styles.gap} />;

function footerOf({ isPartial, hasMore, error }) {
  if (isPartial || (hasMore && error)) return <PartialNotice />;
  return hasMore ? <Skeleton rows={1} /> : null;
}

/** A list from `useRecordList`, with its loading, error and `empty` states, for a still Screen. */
export function PagedList({ list, renderRecord, empty, ...props }) {
  const [isRefreshing, setRefreshing] = useState(false);
  // Unsent changes can empty the loaded pages while the server has more.
  const isDrained = list.data?.length === 0 && list.hasMore;
  const { loadMore, error } = list;
  useEffect(() => {
    if (isDrained && !error) loadMore();
  }, [isDrained, error, loadMore]);

  async function refresh() {
    setRefreshing(true);
    await list.refetch();
    setRefreshing(false);
  }
  // A covered screen has no size in a browser, so the list learns there that rows have no height,
  // and would never draw its first again. So it stands still there, and starts anew after empty.
  return useWhileFocused(
    <View style={styles.frame}>
      <FlashList
        key={list.data?.length > 0 ? 'rows' : 'empty'}
        data={list.data ?? []}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => renderRecord(item)}
        ItemSeparatorComponent={Gap}
        ListEmptyComponent={list.data && !isDrained ? empty : <NotLoaded query={list} />}
        ListFooterComponent={footerOf(list)}
        ListFooterComponentStyle={styles.footer}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        refreshing={isRefreshing}
        onRefresh={refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>,
  );
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  gap: { height: SPACE.list },
  footer: { paddingTop: SPACE.list },
});
