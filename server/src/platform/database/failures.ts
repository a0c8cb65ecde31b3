import { DrizzleQueryError } from 'drizzle-orm';

interface Failure {
  code?: string;
  constraint?: string;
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
