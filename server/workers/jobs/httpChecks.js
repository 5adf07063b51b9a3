import { SECOND } from '../../../rules/time.js';
import { runDueChecks } from '../../services/monitors/httpChecks.js';

export default { name: 'http-checks', every: 5 * SECOND, run: runDueChecks };
