import { OperatorError } from '../../core/errors.js';
import { sqliteFileIn } from '../../db/open.js';
import { holdsData } from '../../db/sqlite/files.js';

/** Opening a database would create it, and work done on nothing must not pass for a success. */
export function existingSqliteFile({ dataDir }) {
  const file = sqliteFileIn(dataDir);
  if (!holdsData(file))
    throw new OperatorError(`There is no database at ${file}. Check WATCHPOST_DATA_DIR`);
  return file;
}
