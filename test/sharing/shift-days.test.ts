import {
  getSharingPeriods,
  groupShiftsByDay,
} from '../../src/screens/my-history/shift-days';
import { buildShift } from './support/shift-factories';

const NOW_MS = Date.parse('2025-03-06T12:00:00Z');

it('adds up the shifts that started on the same day in the company time zone', () => {
  const earlyShift = buildShift({
    startedAt: '2025-03-03T23:30:00Z',
    endedAt: '2025-03-04T03:30:00Z',
  });

  const days = groupShiftsByDay(
    [buildShift(), earlyShift],
    'Europe/Berlin',
    NOW_MS,
  );

  expect(days).toMatchObject([
    { sharingTimeS: 8 * 3_600, distanceM: 24_800, stopCount: 6 },
  ]);
});

it('extends the range of a night shift over the next day', () => {
  const nightShift = buildShift({
    startedAt: '2025-03-04T22:00:00Z',
    endedAt: '2025-03-05T06:00:00Z',
  });

  const [day] = groupShiftsByDay([nightShift], 'UTC', NOW_MS);

  expect(day.range).toEqual({
    from: '2025-03-04T00:00:00.000Z',
    to: '2025-03-06T00:00:00.000Z',
  });
});

it('ends the last sharing period at an open pause', () => {
  const pause = { startedAt: '2025-03-04T09:00:00Z', endedAt: null };
  const shift = buildShift({ endedAt: null, pauses: [pause] });

  expect(getSharingPeriods(shift, NOW_MS)).toEqual([
    {
      startMs: Date.parse(shift.startedAt),
      endMs: Date.parse(pause.startedAt),
    },
  ]);
});
