import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
import { SPACE } from '../../theme/tokens';

export function MetricsScreen({ navigation }) {
  const [q, setQ] = useState('');
  const [projectId] = useShownProject();
  const add = { label: 'Add a value', onPress: () => navigation.navigate('MetricEntry') };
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
        message: 'Add a value by hand for a metric that has no automatic source.',
        action: add,
      };
  return (
    <StackScreen title="Metrics" actions={<IconButton icon="add" {...add} />} still>
      <Column gap={SPACE.cards} style={styles.filters}>
        <SearchField label="Search metrics" value={q} onChange={setQ} />
        <ProjectPicker />
      </Column>
      <PagedList
        list={useMetricPoints({ projectId, q })}
        renderRecord={(point) => (
          <MetricRow
            point={point}
            onPress={() => navigation.navigate('MetricEntry', { id: point.id })}
          />
        )}
        empty={<EmptyState {...empty} />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ filters: { padding: SPACE.gutter } });
