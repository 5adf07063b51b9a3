import { Kysely } from 'kysely';

const NO_ROWS = { rows: [] };

/** A connection that sends each statement at once, and keeps the first failure. */
function pipelineOver(connection, state) {
  const fail = (error) => (state.failure ??= error);
  return {
    async executeQuery(statement) {
      // When one of several parallel steps fails, the others must not go on outside the transaction.
      if (state.hasEnded) throw new Error('The transaction has ended');
      const answer = connection.executeQuery(statement);
      if (!statement.needsNoAnswer) return answer.catch((error) => Promise.reject(fail(error)));
      answer.catch(fail);
      return NO_ROWS;
    },
  };
}

function kyselyOver(dialect, connection) {
  const driver = {
    async init() {},
    acquireConnection: async () => connection,
    async releaseConnection() {},
  };
  return new Kysely({ dialect: Object.create(dialect, { createDriver: { value: () => driver } }) });
}

/**
 * Runs `work(db)` in a transaction whose statements are sent without waiting for each other's
 * answers, which Kysely's own would do. They still run in the order that they were sent, so
 * `Promise.all` of independent statements costs one round trip, and one that `needsNoAnswer` costs
 * none. On both engines a statement that fails undoes the transaction and fails all that follow,
 * and it is the first failure that is thrown.
 */
export async function inPipelinedTransaction({ db, dialect }, work) {
  const state = { hasEnded: false, failure: null, thrown: null };
  const result = await db
    .transaction()
    .execute(async (transaction) => {
      const connection = await transaction.getExecutor().provideConnection(async (held) => held);
      try {
        return await work(kyselyOver(dialect, pipelineOver(connection, state)));
      } catch (error) {
        state.thrown = error;
        throw error;
      } finally {
        state.hasEnded = true;
      }
    })
    .catch((error) => Promise.reject(state.thrown ?? state.failure ?? error));
  // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
  if (state.failure) throw state.failure;
  return result;
}
