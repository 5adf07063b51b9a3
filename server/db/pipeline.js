import { Kysely } from 'kysely';

/**
 * Runs `work(db)` in a transaction whose statements are sent without waiting for each other's
 * answers, which Kysely's own would do. They still run in the order that they were sent, so
 * `Promise.all` of independent statements costs one round trip.
 */
export const inPipelinedTransaction = ({ db, dialect }, work) =>
  db.transaction().execute(async (transaction) => {
    const connection = await transaction.getExecutor().provideConnection(async (held) => held);
    let isOpen = true;
    const whileOpen = {
      // When one of several parallel steps fails, the others must not go on outside the transaction.
      executeQuery: async (statement) => {
        if (!isOpen) throw new Error('The transaction has ended');
        return connection.executeQuery(statement);
      },
    };
    const driver = {
      async init() {},
      acquireConnection: async () => whileOpen,
      async releaseConnection() {},
    };
    try {
      return await work(
        new Kysely({ dialect: Object.create(dialect, { createDriver: { value: () => driver } }) }),
      );
    } finally {
      isOpen = false;
    }
  });
