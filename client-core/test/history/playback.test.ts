import { decodeTrack } from '../../src/history/decoded-track';
import { getWindowIndex, getWindowRange } from '../../src/history/fix-windows';
import {
  advancePlayback,
  getCursor,
  getNextFixTimeMs,
  getPreviousFixTimeMs,
} from '../../src/history/playback-cursor';
import { getPlayedLines, getSolidLines } from '../../src/history/track-lines';
import {
  buildPosition,
  buildSampleFixes,
  buildSampleTrack,
  getTimeMs,
} from '../support/track-factories';
import { getOffsetPoint } from '../support/unit-factories';

const track = decodeTrack(buildSampleTrack());
const fixes = buildSampleFixes().map(fix => ({
  ...fix,
  timeMs: Date.parse(fix.recordedAt),
}));

describe('getCursor', () => {
  it('rests on the last recorded fix, which the simplified line omits', () => {
    expect(getCursor(track, fixes, getTimeMs(1.5)).point).toMatchObject(
      getOffsetPoint(500),
    );
  });

  it('uses the line until the fixes have loaded', () => {
    expect(getCursor(track, [], getTimeMs(42)).point.lat).toBeCloseTo(
      getOffsetPoint(3_000).lat,
      4,
    );
  });

  it('stays at the last known position during a gap', () => {
    expect(getCursor(track, fixes, getTimeMs(40)).point).toMatchObject(
      getOffsetPoint(1_000),
    );
  });
});

describe('stepping', () => {
  it('moves forward to the next fix, and stays at the last one', () => {
    expect(
      fixes.map(({ timeMs }) => getNextFixTimeMs(track, fixes, timeMs)),
    ).toEqual([1, 2, 22, 42, 43, 43].map(getTimeMs));
  });

  it('moves back to the previous fix, and stays at the first one', () => {
    expect(
      fixes.map(({ timeMs }) => getPreviousFixTimeMs(track, fixes, timeMs)),
    ).toEqual([0, 0, 1, 2, 22, 42].map(getTimeMs));
  });

  it('crosses a gap whose end has not loaded', () => {
    expect(getNextFixTimeMs(track, fixes.slice(0, 4), getTimeMs(22))).toBe(
      getTimeMs(42),
    );
  });
});

describe('advancePlayback', () => {
  it('advances one fix per step in a leg', () => {
    expect(advancePlayback(track, fixes, getTimeMs(0), 1)).toBe(getTimeMs(1));
  });

  it('does not skip a stop at a high speed', () => {
    expect(advancePlayback(track, fixes, getTimeMs(0), 16)).toBe(getTimeMs(2));
  });

  it('advances a fifth of a stop per step', () => {
    expect(advancePlayback(track, fixes, getTimeMs(2), 1)).toBe(getTimeMs(6));
  });
});

describe('track lines', () => {
  it('ends a solid line at a gap', () => {
    expect(getSolidLines(track.periods)).toHaveLength(2);
  });

  it('ends the played line at the cursor', () => {
    const cursor = getCursor(track, fixes, getTimeMs(1));

    expect(getPlayedLines(track, cursor)).toMatchObject([
      [getOffsetPoint(0), getOffsetPoint(500)],
    ]);
  });
});

describe('fix windows', () => {
  it('includes the last fix in the window of a short track', () => {
    expect(getWindowRange(track, 0)).toEqual({
      from: '2026-01-12T08:00:00.000Z',
      to: '2026-01-12T08:43:00.001Z',
    });
  });

  it('covers only the hours around the cursor in a track of 30 days', () => {
    const longTrack = decodeTrack(
      buildSampleTrack({ lastPosition: buildPosition(30 * 24 * 60, 0) }),
    );

    const range = getWindowRange(
      longTrack,
      getWindowIndex(longTrack, Date.parse('2026-01-20T13:00:00Z')),
    );

    expect(range).toEqual({
      from: '2026-01-20T11:50:00.000Z',
      to: '2026-01-20T16:10:00.001Z',
    });
  });
});
