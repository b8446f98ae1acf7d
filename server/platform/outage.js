import { SetupError } from './setupError.js';

/** A store that Hena depends on did not do what was asked, through no fault of the request. */
export class Outage extends Error {
  name = 'Outage';
}

const NETWORK_OR_DISK = /^E(CONN\w+|TIMEDOUT|PIPE|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOSPC|IO|ROFS|DQUOT)$/;
const SQLITE = /^SQLITE_(BUSY|FULL|IOERR)/;
// Connection lost, out of resources, shutting down, closed to connections, or read-only after a failover.
const POSTGRES = /^(08\w{3}|53\w{3}|57P0\d|55000|25006)$/;
// The pg driver gives these no code.
const PG_DRIVER = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export const isOutage = (error) =>
  error instanceof Outage ||
  [NETWORK_OR_DISK, SQLITE, POSTGRES].some((codes) => codes.test(error.code)) ||
  PG_DRIVER.test(error.message);

/** For `.catch` at start: tells the operator which setting names the thing that failed. */
export const blame = (setting) => (error) => {
  if (error instanceof SetupError) throw error;
  throw new SetupError(`Hena cannot use ${setting}: ${error.message || error.code}`);
};
