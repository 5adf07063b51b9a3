import { OnCallScreen } from '../../screens/onCall/OnCallScreen';
import { RotaEditScreen } from '../../screens/onCall/RotaEditScreen';
import { forOwner } from '../forOwner';

export const onCallRoutes = [
  { name: 'OnCall', path: 'on-call', screen: () => OnCallScreen },
  { name: 'RotaEdit', path: 'on-call/rota', screen: () => forOwner(RotaEditScreen, 'Rota') },
];
