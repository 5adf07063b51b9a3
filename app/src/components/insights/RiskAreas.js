import { StyleSheet } from 'react-native';
import { plural } from '../../../../rules/text';
import { RADIUS } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Progress } from '../common/Progress';
import { Text } from '../common/Text';

const reasonsFor = ({ openBugs, reopenedAlerts, newBugs }) =>
  [
    openBugs > 0 && plural(openBugs, 'open bug'),
    reopenedAlerts > 0 && plural(reopenedAlerts, 'reopened alert'),
    newBugs > 0 && plural(newBugs, 'new bug'),
  ]
    .filter(Boolean)
    .join(' · ');

function RiskArea({ area, rank, topScore }) {
  const { label, score } = area;
  return (
    <Column gap={4} testID="risk-area">
      <Row>
        <Column grow>
          <Text variant="rowTitle" numberOfLines={1}>{`${rank}. ${label}`}</Text>
        </Column>
        <Text variant="rowTitle">{formatCount(score)}</Text>
      </Row>
      <Progress
        label={`Risk of ${label}`}
        percent={Math.round((score / topScore) * 100)}
        tone="orange"
      />
      <Text variant="meta" color="secondary">
        {reasonsFor(area)}
      </Text>
    </Column>
  );
}

export function RiskAreas({ areas }) {
  return (
    <Card title="Risk areas" style={styles.card}>
      {areas.map((area, index) => (
        <RiskArea key={area.label} area={area} rank={index + 1} topScore={areas[0].score} />
      ))}
      <Text variant="small" color="secondary">
        {areas.length > 0
          ? 'An open bug scores 2, a reopened alert 3 and a new bug 1.'
          : 'None so far. Labels on bugs, and the components of reopened alerts, are ranked here.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 16, borderRadius: RADIUS.sheet } });
