import { errors, type ErrorCode, type Problem } from '@sro/domain/errors';
import { fillTemplate, type Params } from '@sro/domain/fillTemplate';
import { fieldError, type Breach } from '@sro/domain/validation';

/** A request that the server turns down, with a code from the error catalogue. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, params?: Params, members?: object) {
    super(fillTemplate(errors[code].text, params));
    this.problem = { status: errors[code].status, code, title: this.message, params, ...members };
  }
}

export function invalidField(pointer: string, breach: Breach): Refusal {
  return new Refusal('invalid', undefined, { errors: [fieldError(pointer, breach)] });
}

/** The first row of a query that is scoped to the caller. Absent and someone else's look alike. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not-found');
  return row;
}
