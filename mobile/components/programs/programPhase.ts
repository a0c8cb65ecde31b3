import { dateIn } from '@sro/domain/dates';
import { isRunning } from '@sro/domain/programs/discounts';
import type { Program } from '@sro/domain/programs/schemas';

const phases = ['running', 'upcoming', 'draft', 'ended'] as const;

export type ProgramPhase = (typeof phases)[number];

/** Where a program stands on the supplier's today, by its dates as well as its status. */
export function programPhase(program: Program): ProgramPhase {
  if (program.status !== 'active') return program.status;
  const today = dateIn(program.timeZone, new Date());
  if (isRunning(program, today)) return 'running';
  return today < program.start ? 'upcoming' : 'ended';
}

/** Running programs first and ended ones last, otherwise in the order given. */
export function byPhase(programs: readonly Program[]): Program[] {
  return phases.flatMap((phase) => programs.filter((program) => programPhase(program) === phase));
}
