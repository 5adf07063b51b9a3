import { MINUTE } from '../../../rules/time.js';
import { emptyDeletedAlerts } from '../../services/privacy/deletedAlerts.js';

export default { name: 'deleted-alerts', every: MINUTE, run: emptyDeletedAlerts };
