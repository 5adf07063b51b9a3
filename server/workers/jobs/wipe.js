import { SECOND } from '../../../rules/time.js';
import { wipeDeletedRecords } from '../../db/wipeSoon.js';

export default { name: 'wipe', every: 15 * SECOND, run: wipeDeletedRecords };
