import { DrizzleQueryError } from 'drizzle-orm';

interface Failure {
  code?: string;
  constraint?: string;
  message?: string;
  syscall?: string;
}

/** Drizzle's wrapper quotes the query's values, so only what it wraps is fit for a log. */
export function causeOf(error: unknown): Failure {
  return (error instanceof DrizzleQueryError ? error.cause : error) as Failure;
}

/** The name of the unique constraint that a write broke, if that is why it failed. */
export function brokenUnique(error: unknown): string | undefined {
  const { code, constraint } = causeOf(error);
  return code === '23505' ? constraint : undefined;
}

/**
 * PostgreSQL's codes for a lost connection, a read-only standby, a refused sign-in, a deadlock, no resources, a long
 * wait for a lock, a shutdown and a failing disk; then the system's.
 */
const OUTAGE_CODE = /^(08|25006|28|40|53|55P03|57|58|ECONN|EHOSTUNREACH|ENETUNREACH|ETIMEDOUT|EIO)/;
/** The driver gives its own failures no code, and PostgreSQL has none for a disk quota. */
const OUTAGE_TEXT = /^(Connection terminated|timeout exceeded|Client .* not queryable|could not (extend|write|open))/;

/** Whether the database, the disk or the photo store failed, so that the same request may succeed later. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '', syscall } = causeOf(error);
  return syscall !== undefined || OUTAGE_CODE.test(code) || OUTAGE_TEXT.test(message);
}
