const LINE_FEED = 0x0a;

/** Reads bytes that come from an iterator in pieces of any size, holding only the current one. */
export function readPieces(pieces) {
  let piece = Buffer.alloc(0);
  let offset = 0;

  /** The next byte, or undefined at the end. */
  async function peek() {
    while (offset === piece.length) {
      const { done, value } = await pieces.next();
      if (done) return undefined;
      [piece, offset] = [value, 0];
    }
    return piece[offset];
  }

  function advance(end) {
    const part = piece.subarray(offset, end);
    offset += part.length;
    return part;
  }

  return {
    peek,
    /** Passes the bytes that match, up to `max` of them. */
    async skipWhile(matches, max) {
      let left = max;
      while (left > 0 && matches(await peek())) {
        for (; left > 0 && matches(piece[offset]); left -= 1) offset += 1;
      }
    },
    /** Hands the parts of a line to `use`, and stops before its line feed. */
    async takeLine(use) {
      while (![LINE_FEED, undefined].includes(await peek())) {
        const end = piece.indexOf(LINE_FEED, offset);
        await use(advance(end < 0 ? piece.length : end));
      }
    },
    /** The same for `length` bytes. Resolves to whether there were so many. */
    async takeBytes(length, use) {
      let left = length;
      while (left > 0 && (await peek()) !== undefined) {
        const part = advance(offset + left);
        left -= part.length;
        await use(part);
      }
      return left === 0;
    },
  };
}
