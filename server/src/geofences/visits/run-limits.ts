import { performance } from 'node:perf_hooks';
import { defineSingleton, type AppContext } from '../../app-context.ts';

/** Per company and run. In a larger fleet, a unit's fixes accumulate for a few runs. */
interface RunLimits {
  maxUnitCount: number;
  /** Bounds the time for which one run holds its locks. */
  maxFixCount: number;
}

const NORMAL_LIMITS: RunLimits = { maxUnitCount: 500, maxFixCount: 100_000 };
const BUSY_LIMITS: RunLimits = { maxUnitCount: 100, maxFixCount: 20_000 };
const MIN_BUSY_UTILIZATION = 0.7;

const getUtilizationSample = defineSingleton(() => ({
  previous: performance.eventLoopUtilization(),
}));

/** A process whose event loop was busy since the previous call evaluates less, so that ingest keeps its rate. */
export function selectRunLimits(context: AppContext): RunLimits {
  const sample = getUtilizationSample(context);
  const { utilization } = performance.eventLoopUtilization(sample.previous);
  sample.previous = performance.eventLoopUtilization();
  return utilization >= MIN_BUSY_UTILIZATION ? BUSY_LIMITS : NORMAL_LIMITS;
}
