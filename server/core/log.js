import pino from 'pino';

/** Database errors quote row values in their other fields, so only these are kept. */
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
