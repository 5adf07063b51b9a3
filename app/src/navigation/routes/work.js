import { ReleaseDetailScreen } from '../../screens/releases/ReleaseDetailScreen';
import { ReleaseEditScreen } from '../../screens/releases/ReleaseEditScreen';
import { ItemDetailScreen } from '../../screens/work/ItemDetailScreen';
import { ItemEditScreen } from '../../screens/work/ItemEditScreen';

export const workRoutes = [
  { name: 'ItemDetail', path: 'items/:id', component: ItemDetailScreen },
  { name: 'ItemEdit', path: 'edit-item', component: ItemEditScreen },
  { name: 'ReleaseDetail', path: 'releases/:id', component: ReleaseDetailScreen },
  { name: 'ReleaseEdit', path: 'edit-release', component: ReleaseEditScreen },
];
