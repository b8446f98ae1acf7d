import pino from 'pino';

// Drivers attach the failed row or parameters to their errors, so only these fields are written.
const describeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLog = (config, destination = pino.destination(2)) =>
  pino({ level: config.logLevel, serializers: { err: describeError } }, destination);
