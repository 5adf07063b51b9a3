import assert from 'node:assert/strict';

/** Awaits a client's `send`, and checks its status and, if given, its message. */
export async function refused(sending, status, message = /./) {
  const reply = await sending;
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  assert.match(reply.body.error.message, message);
  return reply;
}

export const statusesOf = async (sendings) =>
  (await Promise.all(sendings)).map(({ status }) => status).sort();
