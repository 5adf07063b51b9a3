import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useProject } from '../../hooks/data/workspaces';
import { formatDay } from '../../utils/format';
import { Row } from '../common/Layout';
import { Progress } from '../common/Progress';
import { Text } from '../common/Text';
import { Tile } from './Tile';

const Label = () => (
  <Text variant="label" color="secondary">
    Next release
  </Text>
);

export function ReleaseTile({ release }) {
  const navigation = useNavigation();
  const project = useProject(release?.projectId);
  if (!release) {
    return (
      <Tile
        icon="rocket"
        spoken="Next release: No releases"
        onPress={() => navigation.navigate('Releases')}
      >
        <Text variant="heading" style={styles.none}>
          No releases
        </Text>
        <Label />
      </Tile>
    );
  }
  const { id, version, progress, targetDate } = release;
  const facts = [project?.name, targetDate && formatDay(targetDate)].filter(Boolean).join(' · ');
  return (
    <Tile
      icon="rocket"
      spoken={`Next release: ${version}, ${progress}% done, ${facts}`}
      onPress={() => navigation.navigate('ReleaseDetail', { id })}
    >
      <Row spread wrap gap={4}>
        <Text variant="heading" numberOfLines={1} style={styles.version}>
          {version}
        </Text>
        <Text variant="heading">{`${progress}%`}</Text>
      </Row>
      <View style={styles.bar}>
        <Progress label={`Progress of ${version}`} percent={progress} />
      </View>
      <Label />
      <Text variant="meta" color="secondary" numberOfLines={2}>
        {facts}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  none: { paddingVertical: 8 },
  version: { flexShrink: 1 },
  bar: { paddingTop: 2, paddingBottom: 6 },
});
