import pino from 'pino';

/** Database errors quote row values in their other fields, so only these are kept. */
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

// Unlike Pino's own destination, this one drops the lines that a full disk refuses and goes on.
const standardOutput = process.stdout.on('error', () => {});

export const createLog = (level, destination = standardOutput) =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
