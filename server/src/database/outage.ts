// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
const OUTAGE_CODE =
  /^(08|53|57)|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

// node-postgres raises these without a code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|not queryable/;

/** Whether `error` means that PostgreSQL is unreachable or overloaded, so a retry may succeed. */
export function isDatabaseOutage(error: Error & { code?: string }): boolean {
  return OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message);
}
