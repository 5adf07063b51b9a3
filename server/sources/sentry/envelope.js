import { invalid } from '../../core/errors.js';

const LINE_FEED = 0x0a;

/** Splits an envelope into `{header, items: [{header, payload}]}`. Payloads stay as bytes. */
export function readEnvelope(bytes) {
  let offset = 0;
  function take(length) {
    const lineEnd = bytes.indexOf(LINE_FEED, offset);
    const end = length === undefined ? (lineEnd < 0 ? bytes.length : lineEnd) : offset + length;
    const part = bytes.subarray(offset, end);
    offset = end + 1;
    return part;
  }
  function takeHeader() {
    try {
      return JSON.parse(take());
    } catch {
      throw invalid('An envelope header is not JSON');
    }
  }

  const header = takeHeader();
  const items = [];
  while (offset < bytes.length) {
    const itemHeader = takeHeader();
    items.push({ header: itemHeader, payload: take(itemHeader.length) });
  }
  return { header, items };
}
