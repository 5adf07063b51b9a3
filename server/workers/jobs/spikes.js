import { SECOND } from '../../../rules/time.js';
import { watchForSpikes } from '../../services/alerts/spikes.js';

export default { name: 'spikes', every: 5 * SECOND, run: watchForSpikes };
