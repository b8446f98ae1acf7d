import { isOutage } from './outage.js';
import { Refusal } from './refusal.js';

function invalidField({ params, instancePath }) {
  const field = (params.missingProperty ?? params.additionalProperty ?? instancePath.split('/')[1])?.slice(0, 40);
  return field ? new Refusal('invalid_field', { field }) : new Refusal('invalid_input');
}

/** What the caller is told about any error. A fault of ours is logged, and its details are not sent. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidField(error.validation[0]);
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('invalid_input');
  log.error({ err: error }, 'request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_fault');
}
