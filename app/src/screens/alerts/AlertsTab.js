import { SplitView } from '../../components/common/SplitView';
import { AlertDetailOf } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';

export const AlertsTab = (props) => (
  <SplitView
    list={<AlertsScreen {...props} />}
    renderDetail={(id, open) => <AlertDetailOf id={id} onMoved={open} />}
    placeholder="An alert opens here"
  />
);
