import { searchText } from '../search';
import { fieldsOf, neededFields, type ImportField, type ImportKind } from './importFields';
import type { Columns } from './schemas';

export interface Match {
  columns: Record<string, string>;
  /** Fields that are needed and lack a column, that several columns could fill, or whose chosen column is absent. */
  unsettled: ImportField[];
}

const plain = (heading: string): string => searchText(heading).replace(/[^\p{L}\p{N}]/gu, '');
/** As in `Price (EUR)`. */
const withoutRemark = (heading: string): string => plain(heading.replace(/[([].*/s, ''));

/** Finds each field's heading: the one chosen, else our own name for it, else a usual one. */
export function matchHeadings(kind: ImportKind, headings: string[], chosen: Columns = {}): Match {
  const columns: Record<string, string> = {};
  const unsettled: ImportField[] = [];
  const settle = (field: ImportField, [heading, rival]: string[]): void => {
    if (heading !== undefined && rival === undefined) columns[field] = heading;
    else unsettled.push(field);
  };

  for (const [field] of fieldsOf(kind)) {
    const wanted = chosen[field];
    if (!wanted) continue;
    settle(field, headings.includes(wanted) ? [wanted] : headings.filter((one) => plain(one) === plain(wanted)));
  }
  const free = headings.filter((heading) => !Object.values(columns).includes(heading));
  const forms = free.map((heading) => ({ heading, form: withoutRemark(heading) }));
  for (const [field, { heading: own, aliases = '' }] of fieldsOf(kind)) {
    if (field in chosen) continue;
    const candidates = [[field, own], aliases.split(',').filter(Boolean)]
      .map((names) => names.map(plain))
      .map((names) => forms.filter(({ form }) => names.includes(form)).map(({ heading }) => heading))
      .find((found) => found.length > 0);
    if (candidates) settle(field, candidates);
  }
  for (const group of neededFields[kind] as ImportField[][]) {
    if (!group.some((field) => field in columns || unsettled.includes(field))) unsettled.push(...group.slice(0, 1));
  }
  return { columns, unsettled };
}
