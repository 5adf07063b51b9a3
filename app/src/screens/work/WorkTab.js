import { SplitView } from '../../components/common/SplitView';
import { ItemDetail } from './ItemDetailScreen';
import { WorkScreen } from './WorkScreen';

export const WorkTab = (props) => (
  <SplitView
    list={<WorkScreen {...props} />}
    renderDetail={(id) => <ItemDetail key={id} id={id} />}
    placeholder="A bug or a task opens here"
  />
);
