import { HOUR } from '../../../rules/time.js';
import { forgetOldWrites } from '../../services/appliedWrites.js';

export default { name: 'applied-writes', every: HOUR, run: forgetOldWrites };
