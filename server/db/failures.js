const OUTAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|25006|53|57P|58)/;

/** Whether the database is full, locked, read-only or out of reach, as opposed to given a bad statement. */
export const isOutage = (error) =>
  OUTAGE_CODES.test(error.code ?? '') ||
  // PostgreSQL ended or refused the session, or its Unix socket is gone.
  error.severity === 'FATAL' ||
  error.syscall === 'connect' ||
  /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message);

export const isDuplicateKey = (error) =>
  ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'].includes(error.code);
