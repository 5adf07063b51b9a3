import { SECOND } from '../../../rules/time.js';
import { endMutes } from '../../services/alerts/muteExpiry.js';

export default { name: 'mute-expiry', every: 5 * SECOND, run: endMutes };
