import { MINUTE } from '../../../rules/time.js';
import { applyRetention } from '../../services/ingest/retention.js';

export default { name: 'retention', every: MINUTE, run: applyRetention };
