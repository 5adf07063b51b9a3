import { TabScreen } from '../../components/common/Screen';

export const InsightsScreen = () => <TabScreen title="Insights" />;
