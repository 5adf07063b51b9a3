import { HOUR } from '../../../rules/time.js';
import { forgetOldUptime } from '../../services/monitors/uptime.js';

export default { name: 'uptime-retention', every: 6 * HOUR, run: forgetOldUptime };
