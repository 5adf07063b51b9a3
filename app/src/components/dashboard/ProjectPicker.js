import { StyleSheet, View } from 'react-native';
import { useShownProject } from '../../hooks/data/insights';
import { useActiveProjects } from '../../hooks/data/workspaces';
import { SPACE } from '../../theme/tokens';
import { Pills } from '../common/Chips';

/** "All" or one project. It reaches past a screen's padding, to scroll from edge to edge. */
export function ProjectPicker() {
  const [projectId, choose] = useShownProject();
  const projects = useActiveProjects().data ?? [];
  const options = [
    { value: null, label: 'All' },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View style={styles.picker}>
      <Pills label="Project" options={options} value={projectId ?? null} onChange={choose} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SPACE.gutter, marginVertical: -10 },
});
