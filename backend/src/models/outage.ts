import pg from 'pg';

const NETWORK_CODE =
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_STATE = /^(08|53|57)/;
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered|was closed))/;

/** Whether an error, or its cause, says that the database can't be used at the moment. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_STATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  if ('code' in error && NETWORK_CODE.test(String(error.code))) return true;
  return DRIVER_MESSAGE.test(error.message) || isDatabaseOutage(error.cause);
}
