import { SECOND } from '../../../rules/time.js';
import { makeRound } from '../../services/monitors/rounds.js';

export default { name: 'monitors', every: 5 * SECOND, run: makeRound };
