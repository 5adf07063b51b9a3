import { sha256 } from '../core/tokens.js';

export const FINGERPRINT_VERSION = 1;

const TOP_FRAMES = 3;

/** What makes two events the same problem, when their sender does not say. */
export function deriveFingerprint({ message, exceptions }) {
  const [thrown] = exceptions;
  const frames = (thrown?.frames ?? []).filter((frame) => frame.inApp).slice(0, TOP_FRAMES);
  const masked = message.replace(/\w*\d\w*/g, '#');
  return sha256(
    JSON.stringify([thrown?.type, masked, frames.map((frame) => frame.function)]),
  ).slice(0, 32);
}
