import { StyleSheet } from 'react-native';
import { PERIODS } from '../../../../rules/insights';
import { Button } from '../../components/common/Button';
import { Segmented } from '../../components/common/Chips';
import { Column, Row } from '../../components/common/Layout';
import { TabScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { NoProjects } from '../../components/dashboard/NoProjects';
import { ProjectPicker } from '../../components/dashboard/ProjectPicker';
import { ChartedDeploys } from '../../components/insights/ChartCard';
import { InsightCards } from '../../components/insights/InsightCards';
import { useDeploys } from '../../hooks/data/deploys';
import { useInsights, usePeriod, useSaveReport, useShownProject } from '../../hooks/data/insights';
import { useActiveProjects } from '../../hooks/data/workspaces';
import { useConnection } from '../../services/sync/connection';
import { showToast } from '../../services/ui/toast';
import { formatDayRange } from '../../utils/format';

const PERIOD_OPTIONS = PERIODS.map((days) => ({ value: days, label: `${days} days` }));

export function InsightsScreen({ navigation }) {
  const [periodDays, setPeriod] = usePeriod();
  const [projectId] = useShownProject();
  const insights = useInsights(periodDays, projectId);
  const deploys = useDeploys(projectId);
  const saveReport = useSaveReport();
  const hasNoProjects = useActiveProjects().data?.length === 0;

  async function shareReport() {
    navigation.navigate('Report', { id: await saveReport(insights.data, projectId) });
    if (!useConnection.getState().online) showToast('Members see this report once it is sent');
  }

  if (hasNoProjects) {
    return (
      <TabScreen title="Insights">
        <NoProjects />
      </TabScreen>
    );
  }

  return (
    <TabScreen title="Insights">
      <ProjectPicker />
      <Column gap={10}>
        <Segmented
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodDays}
          onChange={setPeriod}
        />
        <Row wrap>
          <Button
            small
            label="Share report"
            disabled={!insights.data}
            onPress={shareReport}
            style={styles.action}
          />
          <Button
            small
            kind="secondary"
            label="Reports"
            onPress={() => navigation.navigate('Reports')}
            style={styles.action}
          />
          <Button
            small
            kind="secondary"
            label="Metrics"
            onPress={() => navigation.navigate('Metrics')}
            style={styles.action}
          />
        </Row>
      </Column>
      <Loaded query={insights}>
        {(data) => (
          <>
            <Text variant="meta" color="secondary">
              {`${formatDayRange(data.days)}, against the ${periodDays} days before`}
            </Text>
            <ChartedDeploys value={deploys}>
              <InsightCards insights={data} />
            </ChartedDeploys>
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
