import { sum } from 'es-toolkit/math/sum';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../../../rules/text';
import { useDeploys } from '../../hooks/data/deploys';
import { useShownProject } from '../../hooks/data/insights';
import { formatCount, formatWeekday } from '../../utils/format';
import { Card } from '../common/Card';
import { Chart } from '../common/Chart';
import { DeployLegend } from '../common/ChartMarks';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const SERIES = [{ key: 'count', label: 'Errors', tone: 'rose' }];

/** `days` is `[{day, count}]`, ending with today. */
export function ErrorsCard({ days, onPress }) {
  const [projectId] = useShownProject();
  const deploys = useDeploys(projectId);
  const total = sum(days.map(({ count }) => count));
  const today = days.at(-1).count;
  const title = `Errors, last ${days.length} days`;
  const points = days.map(({ day, count }) => ({
    label: formatWeekday(day),
    count,
    deploys: deploys.filter((deploy) => deploy.day === day),
  }));
  return (
    <Touchable aria-label={`${title}: ${total}, ${today} today`} onPress={onPress}>
      <Card title={title} action={<Icon name="arrow-forward" size={16} />} style={styles.card}>
        <Row style={styles.figures}>
          <Text variant="kpi">{formatCount(total)}</Text>
          <Text variant="chip" color="secondary">{`${formatCount(today)} today`}</Text>
        </Row>
        <View style={styles.chart}>
          <Chart
            description={points
              .map(({ label, count }) => `${label} ${plural(count, 'error')}`)
              .join(', ')}
            points={points}
            series={SERIES}
            height={104}
            spark
          />
        </View>
        <DeployLegend points={points} style={styles.legend} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, paddingBottom: 2, gap: 2 },
  figures: { alignItems: 'baseline' },
  legend: { marginBottom: 10 },
  chart: { pointerEvents: 'none', marginHorizontal: -6 },
});
