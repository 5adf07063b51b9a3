import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { PagedList } from '../../components/common/PagedList';
import { StackScreen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { EmptyState } from '../../components/common/States';
import { ProjectPicker } from '../../components/dashboard/ProjectPicker';
import { MetricRow } from '../../components/insights/MetricRow';
import { useShownProject } from '../../hooks/data/insights';
import { useMetricPoints } from '../../hooks/data/metrics';
import { useProject } from '../../hooks/data/workspaces';
import { SPACE } from '../../theme/tokens';

/** Shows the Dashboard's project, or an archived one that it is given, which no picker offers. */
export function MetricsScreen({ navigation, route }) {
  const [q, setQ] = useState('');
  const [shownId] = useShownProject();
  const given = useProject(route.params?.projectId);
  const isReadOnly = Boolean(given?.archived);
  const projectId = isReadOnly ? given.id : shownId;
  const add = isReadOnly
    ? undefined
    : { label: 'Add a value', onPress: () => navigation.navigate('MetricEntry') };
  const empty = q.trim()
    ? {
        icon: 'search',
        title: 'Nothing matches',
        message: 'Search finds the beginnings of the words in a metric’s name.',
        action: { label: 'Show all', onPress: () => setQ('') },
      }
    : {
        icon: 'speedometer-outline',
        title: 'No values yet',
        message: isReadOnly
          ? 'This project had none when it was archived.'
          : 'Add a value by hand for a metric that has no automatic source.',
        action: add,
      };
  return (
    <StackScreen title="Metrics" actions={add && <IconButton icon="add" {...add} />} still>
      <Column gap={SPACE.cards} style={styles.filters}>
        <SearchField label="Search metrics" value={q} onChange={setQ} />
        {isReadOnly ? <ArchivedNotice /> : <ProjectPicker />}
      </Column>
      <PagedList
        list={useMetricPoints({ projectId, q })}
        renderRecord={(point) => (
          <MetricRow
            point={point}
            onPress={
              isReadOnly ? undefined : () => navigation.navigate('MetricEntry', { id: point.id })
            }
          />
        )}
        empty={<EmptyState {...empty} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ filters: { padding: SPACE.gutter } });
