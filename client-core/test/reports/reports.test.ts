import { getExportBaseName } from '../../src/reports/export-file-name';
import {
  parseRadiusM,
  selectLongestPassages,
  sortPresences,
} from '../../src/reports/presence';
import { TASK_METRICS } from '../../src/reports/report-metrics';

describe('getExportBaseName', () => {
  it.each([
    ['2027-01-10T23:00:00Z', 'Timesheet 2027-01-04 2027-01-10'],
    ['2027-01-04T23:00:00Z', 'Timesheet 2027-01-04'],
  ])(
    "names the company's first and last day for a range that ends at %s",
    (to, expectedName) => {
      const range = { from: '2027-01-03T23:00:00Z', to };

      expect(getExportBaseName('Timesheet', range, 'Europe/Berlin')).toBe(
        expectedName,
      );
    },
  );
});

describe('parseRadiusM', () => {
  it.each([
    ['250', 'kilometers', 250],
    [null, 'kilometers', 100],
    ['wide', 'kilometers', 100],
    ['99999', 'kilometers', 1_000],
    ['100', 'miles', 91.44],
  ])('reads %s with %s as %d m', (text, distanceUnit, expectedRadiusM) => {
    expect(parseRadiusM(text, distanceUnit)).toBeCloseTo(expectedRadiusM);
  });
});

describe('sortPresences', () => {
  it('orders units by descending total duration', () => {
    const singleStop = { passages: [{ durationS: 500 }] };
    const twoStops = { passages: [{ durationS: 300 }, { durationS: 300 }] };

    expect(sortPresences([singleStop, twoStops])).toEqual([
      twoStops,
      singleStop,
    ]);
  });
});

describe('selectLongestPassages', () => {
  it('keeps an early stop and drops a later, shorter passage', () => {
    const passages = [
      { startedAt: '2027-01-04T08:00Z', durationS: 1_800 },
      { startedAt: '2027-01-05T08:00Z', durationS: 20 },
      { startedAt: '2027-01-06T08:00Z', durationS: 10 },
    ];

    expect(selectLongestPassages(passages, 2)).toEqual([
      passages[1],
      passages[0],
    ]);
  });
});

describe('on-time share', () => {
  const { getValue } = TASK_METRICS.find(({ id }) => id === 'onTimeShare');

  it('counts only tasks that were on time or late', () => {
    expect(getValue({ taskCount: 10, onTimeCount: 3, lateCount: 1 })).toBe(75);
  });

  it('is null when no task was due', () => {
    expect(getValue({ taskCount: 2, onTimeCount: 0, lateCount: 0 })).toBeNull();
  });
});
