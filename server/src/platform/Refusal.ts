import { errors, type ErrorCode, type Problem } from '@sro/domain/errors';
import { fillTemplate, type Params } from '@sro/domain/fillTemplate';
import { check, fieldError, type Breach, type Checked } from '@sro/domain/validation';
import type { z } from 'zod';

/** A request that the server turns down, with a code from the error catalogue. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, params?: Params, members?: object) {
    super(fillTemplate(errors[code].text, params));
    this.problem = { status: errors[code].status, code, title: this.message, params, ...members };
  }
}

/** `detail` tells a programmer what the code's text, which people see too, does not. */
export const refusalWith = (code: ErrorCode, detail: string): Refusal => new Refusal(code, undefined, { detail });

export function invalidField(pointer: string, breach: Breach): Refusal {
  return new Refusal('invalid', undefined, { errors: [fieldError(pointer, breach)] });
}

export function accepted<T>(result: Checked<T>): T {
  if (!result.ok) throw new Refusal('invalid', undefined, { errors: result.errors });
  return result.value;
}

export const readInput = <T>(schema: z.ZodType<T>, input: unknown): T => accepted(check(schema, input ?? {}));

/** The first row of a query that is scoped to the caller. Absent and someone else's look alike. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not-found');
  return row;
}
