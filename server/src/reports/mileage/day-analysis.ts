import type { Database } from '../../database/connection.ts';
import { TrackAnalyzer } from '../../tracks/analysis/track-analyzer.ts';
import { getHistoryScope } from '../../tracks/history-access.ts';
import type { TimeRange } from '../../tracks/time-range.ts';
import { readTrackFixes } from '../../tracks/track-repository.ts';
import type { ReportUnit } from '../report-schemas.ts';
import type { StoredTotals } from './daily-totals-repository.ts';

interface DaySequence extends TimeRange {
  days: StoredTotals[];
}

function groupConsecutiveDays(days: StoredTotals[]): DaySequence[] {
  const sequences: DaySequence[] = [];
  for (const day of days) {
    const sequence = sequences.at(-1);
    if (sequence?.to.getTime() === day.startedAt.getTime()) {
      sequence.days.push(day);
      sequence.to = day.endedAt;
    } else {
      sequences.push({ from: day.startedAt, to: day.endedAt, days: [day] });
    }
  }
  return sequences;
}

/**
 * Fills in the totals of `days`, which are oldest first. Each day has its own
 * analyzer, as in History, but consecutive days share their queries.
 */
export async function analyzeDays(
  database: Database,
  unit: ReportUnit & { companyId: string },
  days: StoredTotals[],
): Promise<StoredTotals[]> {
  const results: StoredTotals[] = [];
  for (const sequence of groupConsecutiveDays(days)) {
    const scope = await getHistoryScope(database, unit, sequence);
    const analyses = sequence.days.map(day => ({
      day,
      endMs: day.endedAt.getTime(),
      analyzer: new TrackAnalyzer(scope.periods),
    }));
    let analysis = analyses[0];
    await readTrackFixes(database, scope, fix => {
      if (analysis && fix.timeMs >= analysis.endMs) {
        analysis = analyses.find(({ endMs }) => fix.timeMs < endMs);
      }
      analysis?.analyzer.addFix(fix);
    });
    for (const { day, analyzer } of analyses) {
      const { summary, firstWaypoint } = analyzer.finishAnalysis();
      results.push({
        ...day,
        ...summary,
        hasTrack: firstWaypoint !== undefined,
      });
    }
  }
  return results;
}
