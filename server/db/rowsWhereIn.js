/** Runs `query` for the rows whose `column` is one of `values`, of which there may be none. */
export const rowsWhereIn = async (query, column, values) =>
  values.length > 0 ? query.where(column, 'in', values).execute() : [];
