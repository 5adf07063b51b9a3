import { Readable } from 'node:stream';

async function* writeObject(fields, lists) {
  yield JSON.stringify(fields).slice(0, -1);
  for (const [name, pages] of Object.entries(lists)) {
    yield `,\n${JSON.stringify(name)}:[`;
    let separator = '\n';
    for await (const records of pages()) {
      if (records.length === 0) continue;
      yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

/**
 * One JSON object of `fields` and `lists`, a record to a line. A list is a function that yields
 * pages, and the next is read only when the client has taken the last, so memory stays bounded.
 */
export const jsonStream = (fields, lists) =>
  Readable.from(writeObject(fields, lists), { objectMode: false });
