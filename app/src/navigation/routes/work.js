import { ReleaseDetailScreen } from '../../screens/releases/ReleaseDetailScreen';
import { ReleaseEditScreen } from '../../screens/releases/ReleaseEditScreen';
import { ItemDetailScreen } from '../../screens/work/ItemDetailScreen';
import { ItemEditScreen } from '../../screens/work/ItemEditScreen';

export const workRoutes = [
  { name: 'ItemDetail', path: 'items/:id', screen: () => ItemDetailScreen },
  { name: 'ItemEdit', path: 'edit-item', screen: () => ItemEditScreen },
  { name: 'ReleaseDetail', path: 'releases/:id', screen: () => ReleaseDetailScreen },
  { name: 'ReleaseEdit', path: 'edit-release', screen: () => ReleaseEditScreen },
];
