import { MINUTE } from '../../../rules/time.js';
import { forgetOldBuilds } from '../../services/sourceMaps/storage.js';

export default { name: 'old-builds', every: 15 * MINUTE, run: forgetOldBuilds };
