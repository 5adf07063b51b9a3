import { TabScreen } from '../../components/common/Screen';

export const WorkScreen = () => <TabScreen title="Work" />;
