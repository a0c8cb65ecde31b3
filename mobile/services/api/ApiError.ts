import type { Problem } from '@sro/domain/errors';

/** No answer came from our server, so the request may or may not have arrived. */
export const networkError = { status: 0, code: 'network' } as const;

export type ApiError = Problem | typeof networkError;

/** Whether our server answered, and refused. */
export function isProblem(error: unknown): error is Problem {
  if (typeof error !== 'object' || error === null || !('status' in error && 'code' in error)) return false;
  return typeof error.code === 'string' && typeof error.status === 'number' && error.status >= 400;
}

export function isNetworkError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === networkError.code;
}
