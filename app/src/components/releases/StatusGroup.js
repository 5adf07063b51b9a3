import { ITEM_STATUS_LOOKS } from '../../config/workLooks';
import { useItems } from '../../hooks/data/items';
import { SPACE } from '../../theme/tokens';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/Card';
import { Column } from '../common/Layout';
import { PartialNotice } from '../common/PartialNotice';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { ItemRow } from '../work/ItemRow';

const PAGE = 10;

/** A release's items of one status. Nothing if it has none. */
export function StatusGroup({ release, status }) {
  const { id: releaseId, projectId, itemsByStatus } = release;
  const items = useItems({ projectId, releaseId, status: [status], limit: PAGE });
  const isWhole = items.data && !items.hasMore && !items.isPartial;
  const count = Math.max(items.data?.length ?? 0, isWhole ? 0 : (itemsByStatus[status] ?? 0));
  if (!count) return null;
  return (
    <Column gap={SPACE.list} testID={`group-${status}`}>
      <SectionLabel>
        {ITEM_STATUS_LOOKS[status].label} · {count}
      </SectionLabel>
      {items.data?.map((item) => <ItemRow key={item.id} item={item} inRelease />) ?? (
        <SectionNotLoaded query={items} />
      )}
      {items.isPartial && items.data.length < count && <PartialNotice />}
      {items.hasMore && <Button kind="plain" small label="Show more" onPress={items.loadMore} />}
    </Column>
  );
}
