import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

function Points({ title, icon, tone, points }) {
  return (
    <Card title={title}>
      {points.map((point) => (
        <Row key={point} gap={10} style={styles.point}>
          <Icon name={icon} tone={tone} />
          <Text style={styles.text}>{point}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function Consequences({ goes, stays }) {
  return (
    <>
      <Points title="What goes" icon="close-circle" tone="rose" points={goes} />
      <Points title="What stays" icon="checkmark-circle" tone="green" points={stays} />
    </>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' }, text: { flex: 1 } });
