import { isRunning } from '@sro/domain/programs/discounts';
import { needsPhoto, type Schedule } from '@sro/domain/stock/countStatus';
import type { Display, DisplayRecord } from '@sro/domain/stock/statusSchemas';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { isoTime } from '../../platform/database/isoTime';
import { programs, registrations } from '../../schema/programs';
import type { Pair } from '../stockLevels/readCoverage';

const latestReport = sql`(
  select * from stock_reports r where r.program_id = registrations.program_id and r.outlet_id = registrations.outlet_id
  order by r.counted_at desc, r.arrival desc limit 1
) latest`;

const stateOfLatest = sql`case latest.display_status when 'unreviewed' then 'waiting' else latest.display_status end`;

/** For a select from `registrations`. */
export const displayState = sql<
  DisplayRecord['state']
>`coalesce((select ${stateOfLatest} from ${latestReport}), 'silent')`;

/** For a select from `registrations`. */
export const displayRecord = sql<DisplayRecord>`(
  select json_build_object(
    'state', coalesce(${stateOfLatest}, 'silent'),
    'lastReportId', latest.id, 'lastReportAt', ${isoTime(sql`latest.counted_at`)},
    'reason', latest.verdicts -> -1 ->> 'reason',
    'reports', tally.reports, 'compliantReports', tally.compliant, 'nonCompliantReports', tally.non_compliant
  )
  from (
    select count(*) as reports, count(*) filter (where r.display_status = 'compliant') as compliant,
      count(*) filter (where r.display_status = 'non_compliant') as non_compliant
    from stock_reports r where r.program_id = registrations.program_id and r.outlet_id = registrations.outlet_id
  ) tally
  left join ${latestReport} on true
)`;

/** The display programs that the outlet is approved for, the latest to end first. */
export async function listDisplays(
  { db }: Context,
  pair: Omit<Pair, 'linkId'>,
  schedule: Schedule,
): Promise<Display[]> {
  const rows = await db
    .select({ program: programs, record: displayRecord })
    .from(registrations)
    .innerJoin(programs, eq(programs.id, registrations.programId))
    .where(
      and(
        eq(registrations.outletId, pair.outletId),
        eq(registrations.status, 'approved'),
        eq(programs.supplierId, pair.supplierId),
        eq(programs.type, 'display'),
        ne(programs.status, 'draft'),
      ),
    )
    .orderBy(desc(programs.end), programs.id);
  return rows.map(({ program, record }) => {
    const { id: programId, title, body: rules, imageUrl, rewardText, start, end } = program;
    const running = isRunning(program, schedule.today);
    const terms = { programId, title, rules, imageUrl, rewardText, start, end };
    return { ...record, ...terms, running, needsPhoto: running && needsPhoto(record, schedule) };
  });
}
