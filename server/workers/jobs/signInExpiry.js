import { HOUR } from '../../../rules/time.js';
import { forgetExpired } from '../../services/accounts/expiry.js';

export default { name: 'sign-in-expiry', every: HOUR, run: forgetExpired };
