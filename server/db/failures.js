const OUTAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|57P|58)/;

/** Whether the database is full, locked or out of reach, as opposed to given a bad statement. */
export const isOutage = (error) =>
  OUTAGE_CODES.test(error.code ?? '') ||
  /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message);

export const isDuplicateKey = (error) =>
  ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'].includes(error.code);
