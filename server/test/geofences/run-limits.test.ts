import { performance } from 'node:perf_hooks';
import { afterEach, expect, it, vi } from 'vitest';
import { selectRunLimits } from '../../src/geofences/visits/run-limits.ts';

afterEach(() => vi.restoreAllMocks());

it.each([
  [500, 0.3],
  [100, 0.9],
])(
  'evaluates %i units at an event loop utilization of %d',
  (expectedCount, utilization) => {
    vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({
      utilization,
    });

    expect(selectRunLimits({}).maxUnitCount).toBe(expectedCount);
  },
);
