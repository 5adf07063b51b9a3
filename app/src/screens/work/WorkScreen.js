import { useRef, useState } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { TabScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { ItemRow } from '../../components/work/ItemRow';
import { CountAndSort, isStatusOnAPill, WorkControls } from '../../components/work/WorkControls';
import { WorkFilterSheet } from '../../components/work/WorkFilterSheet';
import { ITEM_TYPE_LOOKS } from '../../config/workLooks';
import { useItems } from '../../hooks/data/items';
import { useAllReleases } from '../../hooks/data/releases';
import { useMembers, useProject } from '../../hooks/data/workspaces';
import { useOpenRow } from '../../hooks/ui/splitView';
import { useOpenings } from '../../hooks/ui/useCountedLists';
import { useWorkFilters } from '../../hooks/ui/workFilters';

/** The filters in use that only the sheet shows. */
const countInSheet = ({ status, priority, projectId, assigneeId, releaseId, label }) =>
  [!isStatusOnAPill(status), priority?.length, projectId, assigneeId, releaseId, label].filter(
    Boolean,
  ).length;

function NoItems({ filters, onClear, onAdd }) {
  const { type, status, q } = filters;
  if (q || countInSheet(filters) > 0) {
    return (
      <EmptyState
        icon="search"
        title={`No ${type}s match`}
        message="Try other words, or fewer filters."
        action={{ label: 'Clear filters', onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      icon={`${ITEM_TYPE_LOOKS[type].icon}-outline`}
      title={status?.length ? `No ${type}s here` : `No ${type}s yet`}
      message={status?.length ? 'Choose another status, or add one.' : 'Add the first one.'}
      action={{ label: `Add a ${type}`, onPress: onAdd }}
    />
  );
}

export function WorkScreen({ navigation }) {
  const [filters, setFilters] = useWorkFilters();
  const [isFiltering, setFiltering] = useState(false);
  const opening = useOpenings((openings) => openings.Work);
  const items = useItems(filters);
  const scroller = useRef(null);
  const { openId, open } = useOpenRow(items.data, scroller, 'ItemDetail');
  // Fetched here, so that the form and the filters can offer releases and members offline.
  useAllReleases();
  useMembers();
  const { type, sort, projectId } = filters;
  const isArchived = useProject(projectId)?.archived;
  const change = (changes) => setFilters({ ...filters, ...changes });
  const add = () => navigation.navigate('ItemEdit', { type, ...(projectId && { projectId }) });

  const actions = (
    <>
      {!isArchived && <IconButton icon="add" label={`New ${type}`} onPress={add} />}
      <IconButton
        icon="funnel-outline"
        label="Filters"
        count={countInSheet(filters)}
        onPress={() => setFiltering(true)}
      />
    </>
  );
  return (
    <TabScreen title="Work" actions={actions} still>
      <WorkControls filters={filters} onChange={change} />
      <PagedList
        key={opening}
        ref={scroller}
        list={items}
        ListHeaderComponent={<CountAndSort items={items} filters={filters} onChange={change} />}
        renderRecord={(item) => <ItemRow item={item} isOpen={item.id === openId} onOpen={open} />}
        empty={<NoItems filters={filters} onClear={() => setFilters({ type, sort })} onAdd={add} />}
      />
      {isFiltering && (
        <WorkFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </TabScreen>
  );
}
