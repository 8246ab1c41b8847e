import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import { addMilliseconds, SECOND_MS } from '../clock.ts';
import { analyzeTrack } from '../tracks/track-service.ts';
import { getOwnUnitId } from '../units/unit-service.ts';
import { getSharingPeriods, getSharingTimeMs } from './sharing-periods.ts';
import { listShifts } from './shift-repository.ts';
import { getEndTime } from './shift-rules.ts';
import type {
  Shift,
  ShiftPage,
  ShiftPageQuery,
  SummarizedShift,
} from './shift-schemas.ts';

async function summarizeShift(
  { database, clock }: AppContext,
  companyId: string,
  shift: Shift,
): Promise<SummarizedShift> {
  const { summary } = await analyzeTrack(database, {
    companyId,
    unitId: shift.unitId,
    from: shift.startedAt,
    // A shift includes its end, and a range does not.
    to: addMilliseconds(getEndTime(shift), 1),
    periods: getSharingPeriods(shift),
  });
  const sharingTimeMs = getSharingTimeMs(shift, clock.now());
  return {
    ...shift,
    summary,
    sharingTimeS: Math.round(sharingTimeMs / SECOND_MS),
  };
}

export async function listShiftPage(
  context: AppContext,
  caller: Caller,
  { cursor, limit }: ShiftPageQuery,
): Promise<ShiftPage> {
  const { companyId } = caller;
  const storedShifts = await listShifts(
    context.database,
    companyId,
    getOwnUnitId(caller),
    { cursor, limit: limit + 1 },
  );
  const shifts: SummarizedShift[] = [];
  // One at a time, so that a page holds one database connection.
  for (const shift of storedShifts.slice(0, limit)) {
    shifts.push(await summarizeShift(context, companyId, shift));
  }
  const hasNextPage = storedShifts.length > limit;
  return {
    shifts,
    nextCursor: hasNextPage ? (shifts.at(-1)?.id ?? null) : null,
  };
}
