import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/common/Card';
import { PagedList } from '../../components/common/PagedList';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { ReportHeading } from '../../components/insights/ReportHeading';
import { useReports } from '../../hooks/data/insights';
import { SPACE } from '../../theme/tokens';

export function ReportsScreen({ navigation }) {
  return (
    <StackScreen title="Reports" still>
      <PagedList
        list={useReports()}
        contentContainerStyle={styles.list}
        renderRecord={(report) => (
          <ListCard tone="blue" onPress={() => navigation.navigate('Report', { id: report.id })}>
            <ReportHeading report={report} variant="rowTitle" />
          </ListCard>
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No reports yet"
            message="“Share report” on Insights saves its figures here, for every member."
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.gutter } });
