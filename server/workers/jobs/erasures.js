import { SECOND } from '../../../rules/time.js';
import { runErasures } from '../../services/privacy/erasures.js';

export default { name: 'erasures', every: 10 * SECOND, run: runErasures };
