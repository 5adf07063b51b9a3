import { SECOND } from '../../../rules/time.js';
import { indexNewPlaces } from '../../services/alerts/indexing.js';

export default { name: 'new-places', every: SECOND, run: indexNewPlaces };
