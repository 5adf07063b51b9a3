import { HOUR } from '../../../rules/time.js';
import { runBackfills } from '../../services/operations/backfills.js';

export default { name: 'backfills', every: HOUR, run: runBackfills };
