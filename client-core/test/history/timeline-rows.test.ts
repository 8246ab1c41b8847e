import { decodeTrack } from '../../src/history/decoded-track';
import {
  buildTimelineRows,
  findRowIndex,
} from '../../src/history/timeline-rows';
import { textContext } from '../support/text-context';
import {
  buildPeriod,
  buildPosition,
  buildSampleTrack,
  getTimeMs,
} from '../support/track-factories';

function buildRows(overrides = {}, isOngoing = false) {
  return buildTimelineRows(decodeTrack(buildSampleTrack(overrides)), {
    ...textContext,
    isOngoing,
  });
}

it('lists the periods between the first and the last position', () => {
  expect(buildRows().map(({ title }) => title)).toEqual([
    '52.05000, 7.35000',
    '1.0\u00a0km · 2\u00a0min',
    'Markt 5',
    'No data for 20\u00a0min',
    '500\u00a0m · 1\u00a0min',
    '52.08148, 7.35000',
  ]);
});

it('says when a unit was last seen at a stop that no leg follows', () => {
  expect(buildRows()[2].subtitle).toBe('Arrived 08:02 · Last seen 08:22');
});

it('says when a unit left a stop', () => {
  const [stop] = buildSampleTrack().stops;

  expect(
    buildRows({ stops: [{ ...stop, hasDeparted: true }] })[2].subtitle,
  ).toBe('Arrived 08:02 · Left 08:22');
});

it('calls the last position the latest while the range is ongoing', () => {
  expect(buildRows({}, true).at(-1).subtitle).toBe('Latest position 08:43');
});

it('has one row for a track that is a single stop', () => {
  expect(
    buildRows({ timeline: [{ type: 'stop', stopIndex: 0 }] }),
  ).toMatchObject([{ type: 'stop' }]);
});

it('has one row for a track that is a single fix', () => {
  expect(
    buildRows({ timeline: [], lastPosition: buildPosition(0, 0) }),
  ).toMatchObject([{ type: 'end' }]);
});

it('describes a pause differently from missing data', () => {
  const rows = buildRows({
    timeline: [{ type: 'break', reason: 'paused', ...buildPeriod(0, 43) }],
  });

  expect(rows[1].title).toBe('Paused for 43\u00a0min');
});

it('labels the first row of each day in a track of several days', () => {
  const rows = buildRows({ lastPosition: buildPosition(24 * 60, 0) });

  expect(
    rows.filter(({ dayLabel }) => dayLabel).map(({ type }) => type),
  ).toEqual(['start', 'end']);
});

it('assigns the time of an arrival to the stop, not to the leg before it', () => {
  expect(findRowIndex(buildRows(), getTimeMs(2))).toBe(2);
});
