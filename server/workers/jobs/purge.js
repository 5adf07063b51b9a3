import { SECOND } from '../../../rules/time.js';
import { purge } from '../../services/privacy/purge.js';

export default { name: 'purge', every: 10 * SECOND, run: purge };
