import type { FieldChange } from '@sro/domain/audit/schemas';

const textOf = (value: unknown): string => (value === null ? '' : String(value as string));

export function changesBetween<Row>(before: Row, after: Row, fields: readonly (keyof Row & string)[]): FieldChange[] {
  return fields
    .filter((field) => before[field] !== after[field] && textOf(before[field]) !== textOf(after[field]))
    .map((field) => ({ field, from: textOf(before[field]), to: textOf(after[field]) }));
}
