import { dateIn } from '@sro/domain/dates';
import { NewProgram, programStatuses, programTypes, type Program } from '@sro/domain/programs/schemas';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { typedNumber } from '@/utils/typedNumber';

export const TypedProgram = z
  .object({
    type: z.enum(programTypes),
    status: z.enum(programStatuses),
    title: z.string(),
    body: z.string(),
    start: z.string(),
    end: z.string(),
    productIds: z.array(z.string()),
    discountPct: typedNumber,
    // Whole digits only, since `1,000` could be read as one.
    targetQty: z.string().trim().regex(/^\d*$/, 'whole-number').pipe(typedNumber),
    rewardText: z.string().trim(),
    imageUrl: z.string().nullable(),
  })
  .transform((typed): z.input<typeof NewProgram> => ({ ...typed, rewardText: typed.rewardText || null }))
  .pipe(NewProgram);

type ProgramValues = z.input<typeof TypedProgram>;

export function programValues(program: Program | undefined, timeZone: string): ProgramValues {
  const today = dateIn(timeZone, new Date());
  return {
    type: program?.type ?? 'promotion',
    status: program?.status ?? 'active',
    title: program?.title ?? '',
    body: program?.body ?? '',
    start: program?.start ?? today,
    end: program?.end ?? formatISO(addMonths(parseISO(today), 1), { representation: 'date' }),
    productIds: program?.productIds ?? [],
    discountPct: String(program?.discountPct ?? ''),
    targetQty: String(program?.targetQty ?? ''),
    rewardText: program?.rewardText ?? '',
    imageUrl: program?.imageUrl ?? null,
  };
}
