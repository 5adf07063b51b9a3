import { MINUTE } from './time.js';

/** How long after a resolve a source that still reports failure reopens the alert. */
export const STILL_FAILING_AFTER = 10 * MINUTE;
