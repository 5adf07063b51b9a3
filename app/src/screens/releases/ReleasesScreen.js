import { TabScreen } from '../../components/common/Screen';

export const ReleasesScreen = () => <TabScreen title="Releases" />;
