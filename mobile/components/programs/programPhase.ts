import { dateIn } from '@sro/domain/dates';
import { isRunning } from '@sro/domain/programs/discounts';
import type { Program } from '@sro/domain/programs/schemas';

export type ProgramPhase = 'draft' | 'upcoming' | 'running' | 'ended';

/** Where a program stands on the supplier's today, by its dates as well as its status. */
export function programPhase(program: Program): ProgramPhase {
  if (program.status !== 'active') return program.status;
  const today = dateIn(program.timeZone, new Date());
  if (isRunning(program, today)) return 'running';
  return today < program.start ? 'upcoming' : 'ended';
}
