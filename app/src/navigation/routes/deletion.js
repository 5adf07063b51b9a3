import { DeleteAccountScreen } from '../../screens/deletion/DeleteAccountScreen';
import { DeleteProjectScreen } from '../../screens/deletion/DeleteProjectScreen';
import { DeleteWorkspaceScreen } from '../../screens/deletion/DeleteWorkspaceScreen';
import { EraseCustomerScreen } from '../../screens/deletion/EraseCustomerScreen';
import { ExportDataScreen } from '../../screens/deletion/ExportDataScreen';
import { forOwner } from '../forOwner';

// Someone whose last workspace has gone must still be able to take their data and leave.
const stages = ['inWorkspace', 'noWorkspace'];

export const deletionRoutes = [
  {
    name: 'DeleteAccount',
    path: 'settings/delete-my-data',
    screen: () => DeleteAccountScreen,
    stages,
  },
  { name: 'ExportData', path: 'settings/export', screen: () => ExportDataScreen, stages },
  {
    name: 'DeleteWorkspace',
    path: 'settings/delete-workspace',
    screen: () => DeleteWorkspaceScreen,
  },
  { name: 'DeleteProject', path: 'projects/:projectId/delete', screen: () => DeleteProjectScreen },
  {
    name: 'EraseCustomer',
    path: 'settings/erase-customer',
    screen: () => forOwner(EraseCustomerScreen, 'Erase a customer'),
  },
];
