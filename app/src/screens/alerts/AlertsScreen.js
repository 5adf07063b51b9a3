import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AlertFilterSheet,
  FiltersInUse,
  StatusPills,
  useFiltersInUse,
} from '../../components/alerts/AlertFilters';
import { AlertList } from '../../components/alerts/AlertList';
import { FilterOffer, offerFor } from '../../components/alerts/FilterOffer';
import { IconButton } from '../../components/common/IconButton';
import { TabScreen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { EmptyState } from '../../components/common/States';
import { useActiveProjects, useWorkspaceId } from '../../hooks/data/workspaces';
import { useAlertFilters } from '../../hooks/ui/useAlertFilters';
import { useOpenings } from '../../hooks/ui/useCountedLists';
import { SPACE } from '../../theme/tokens';

function NoAlerts({ status, isNarrowed, onClear }) {
  if (isNarrowed) {
    return (
      <EmptyState
        icon="search"
        title="No alerts match"
        message="Try other words or fewer filters. To find a customer by id, use Filters."
        action={{ label: 'Clear filters', onPress: onClear }}
      />
    );
  }
  return status.includes('open') ? (
    <EmptyState
      icon="checkmark-done"
      tone="green"
      title="All clear"
      message="New alerts appear here as they happen."
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title={`Nothing ${status.join(' or ')}`}
      message="Alerts that need attention are under Active."
      action={{ label: 'Show active alerts', onPress: onClear }}
    />
  );
}

export function AlertsScreen({ navigation }) {
  const workspaceId = useWorkspaceId();
  const { filters, change, replace } = useAlertFilters();
  const [isFiltering, setFiltering] = useState(false);
  const opening = useOpenings((openings) => openings.Alerts);
  const inUse = useFiltersInUse(filters);
  const hasProjects = useActiveProjects().data?.length > 0;
  const search = useCallback((q) => change({ q }), [change]);

  const actions = (
    <>
      {hasProjects && (
        <IconButton
          icon="add"
          label="Raise an alert"
          onPress={() => navigation.navigate('RaiseAlert')}
        />
      )}
      <IconButton
        icon="funnel-outline"
        label="Filters"
        count={inUse.length}
        onPress={() => setFiltering(true)}
      />
    </>
  );
  return (
    <TabScreen title="Alerts" actions={actions} still>
      <View style={styles.search}>
        <SearchField label="Search alerts" value={filters.q} onChange={search} />
      </View>
      <FilterOffer q={filters.q} onChange={change} />
      <StatusPills status={filters.status} onChange={(status) => change({ status })} />
      <FiltersInUse inUse={inUse} onChange={change} />
      <AlertList
        key={JSON.stringify([workspaceId, filters, opening])}
        filters={filters}
        onSort={(sort) => change({ sort })}
        empty={
          // Under the offer, "No alerts match" would read as its answer.
          offerFor(filters.q) ? null : (
            <NoAlerts
              status={filters.status}
              isNarrowed={inUse.length > 0 || Boolean(filters.q)}
              onClear={() => replace({ sort: filters.sort })}
            />
          )
        }
      />
      {isFiltering && (
        <AlertFilterSheet filters={filters} onApply={replace} onClose={() => setFiltering(false)} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingTop: 10, paddingBottom: 2 },
});
