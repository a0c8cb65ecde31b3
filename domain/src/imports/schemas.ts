import { z } from 'zod';
import { FieldChange } from '../audit/schemas';
import { Problem } from '../errors';
import { exportFormats } from '../exports/schemas';
import { date, id } from '../fields';

export const decimalSeparators = ['.', ','] as const;
export type DecimalSeparator = (typeof decimalSeparators)[number];

export const dateOrders = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** From our field to the file's heading. Null keeps a field out of the import. */
const Columns = z.record(z.string(), z.string().nullable());
export type Columns = z.infer<typeof Columns>;

const ColumnsAsJson = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  })
  .pipe(Columns);

/** The fields of the form, beside its `file`. */
export const ImportOptions = z.strictObject({
  columns: ColumnsAsJson.optional().describe(
    'JSON from our field to a heading in the file, or to null to leave it out',
  ),
  decimalSeparator: z.enum(decimalSeparators).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  sheet: z.string().optional().describe("The name of a workbook's sheet"),
  encoding: z.string().optional().describe('Of a CSV file, such as windows-1258'),
  dryRun: z.stringbool().optional(),
  progressId: id.optional().describe('An id of your choice, to follow the import at GET /imports/{id}'),
});
export type ImportOptions = z.infer<typeof ImportOptions>;

/** How a file was read. The refusals that ask a question carry it too, as `layout`. */
export const FileLayout = z.object({
  /** Empty for a CSV file. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** Null for a workbook. */
  encoding: z.string().nullable(),
  headings: z.array(z.string()),
  columns: z.record(z.string(), z.string()),
});
export type FileLayout = z.infer<typeof FileLayout>;

const ofRow = { row: z.number(), label: z.string() };

/** Rows are numbered as a spreadsheet shows them. The counts are whole; each list holds the first 1,000 of an outcome. */
export const ImportResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  failed: z.number(),
  errors: z.array(Problem.extend(ofRow)),
  rows: z.array(
    z.object({
      ...ofRow,
      outcome: z.enum(['created', 'updated']),
      /** For a new record, the values as they were read. */
      changes: z.array(FieldChange),
    }),
  ),
  layout: FileLayout,
});
export type ImportResult = z.infer<typeof ImportResult>;

export const ImportProgress = z.object({ done: z.number(), total: z.number() });
export type ImportProgress = z.infer<typeof ImportProgress>;

export const RecordsExportQuery = z.object({ format: z.enum(exportFormats).default('csv') });

export const LedgerExportQuery = RecordsExportQuery.extend({ from: date.optional(), to: date.optional() });
export type LedgerExportQuery = z.infer<typeof LedgerExportQuery>;
