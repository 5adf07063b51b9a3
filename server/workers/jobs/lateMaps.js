import { MINUTE } from '../../../rules/time.js';
import { mapStragglers } from '../../services/sourceMaps/lateMaps.js';

export default { name: 'late-maps', every: MINUTE, run: mapStragglers };
