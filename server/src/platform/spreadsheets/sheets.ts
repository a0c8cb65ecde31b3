import { limits } from '@sro/domain/limits';
import { Refusal } from '../Refusal';

/** Text is trimmed, and an empty cell is empty text. A `fault` stands where a value was lost, such as `#N/A` or `8.93E+12`. */
export type SheetCell = string | number | Date | { fault: string };

export interface SheetRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: SheetCell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** The rows that hold something, a part of the file at a time. Other requests are served between the parts. */
  read: () => AsyncIterable<SheetRow[]>;
}

export const tooManyColumns = (): Refusal => new Refusal('too-many-columns', { limit: limits.importColumns });
