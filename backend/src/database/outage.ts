// Socket errors, then PostgreSQL's classes for a broken connection, a shutdown and too many clients.
const OUTAGE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0[123]|53300)$/;
// The driver gives its own errors no code.
const OUTAGE_MESSAGE = /^Connection terminated|is not queryable$|timeout exceeded when trying to connect/;

export const isDatabaseOutage = ({ code = '', message }: NodeJS.ErrnoException): boolean =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
