import { HOUR } from '../../../rules/time.js';
import { prunePushes } from '../../services/paging/cleanUp.js';

export default { name: 'push-pruning', every: HOUR, run: prunePushes };
