import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import type {
  DecodedTrack,
  TrackPeriod,
} from '@crewlight/client-core/history/decoded-track';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useElementSize } from '@mantine/hooks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../store/hooks';
import { getColorVariable } from '../../theme/css-variables';
import {
  getSpeedAxisMaxKmh,
  getSpeedPath,
  getTimePct,
  getTimeTicks,
} from './chart-geometry';
import { getPeriodName, PERIOD_COLORS } from './period-labels';
import classes from './SpeedChart.module.css';

const MIN_TICK_SPACING_PX = 80;
const LABEL_CHARACTER_WIDTH_PX = 7;

interface PeriodBandProps {
  track: DecodedTrack;
  period: TrackPeriod;
  chartWidth: number;
}

/** Shades a stop, a gap or a break, with the longest label that fits. */
function PeriodBand({ track, period, chartWidth }: PeriodBandProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const leftPct = getTimePct(track, period.startMs);
  const widthPct = getTimePct(track, period.endMs) - leftPct;
  const maxLabelLength =
    (chartWidth * widthPct) / 100 / LABEL_CHARACTER_WIDTH_PX;
  const name = getPeriodName(t, period);
  const labels =
    period.type === 'stop'
      ? [
          joinDetails(name, formatDuration(period.stop.durationS)),
          name,
          String(period.stopNumber),
        ]
      : [name];
  return (
    <div
      className={classes.band}
      style={{
        left: `${leftPct}%`,
        width: `${widthPct}%`,
        color: getColorVariable(PERIOD_COLORS[period.type]),
      }}
    >
      {labels.find(label => label.length + 1 <= maxLabelLength)}
    </div>
  );
}

/** Does not re-render during playback: the played part follows the `--progress` CSS variable. */
export const SpeedChart = memo(function SpeedChart({
  track,
}: {
  track: DecodedTrack;
}) {
  const { formatTime, formatShortDate, getSpeedQuantity } = useFormatters();
  const { timeZone } = useSession().company;
  const { ref, width } = useElementSize();
  const { distanceUnit } = usePreferences();
  const maxSpeedKmh = getSpeedAxisMaxKmh(track, distanceUnit);
  const speedPath = getSpeedPath(track, maxSpeedKmh);
  const ticks = getTimeTicks(track, width / MIN_TICK_SPACING_PX, timeZone);

  return (
    <div ref={ref} className={classes.chart} aria-hidden>
      <span className={classes.unit}>{getSpeedQuantity(0).unit}</span>
      {[0, 0.5, 1].map(ratio => (
        <div
          key={ratio}
          className={classes.gridLine}
          style={{ bottom: `${ratio * 100}%` }}
        >
          <span>{getSpeedQuantity(ratio * maxSpeedKmh).value}</span>
        </div>
      ))}
      {track.periods
        .filter(({ type }) => type !== 'leg')
        .map(period => (
          <PeriodBand
            key={period.startMs}
            track={track}
            period={period}
            chartWidth={width}
          />
        ))}
      {[classes.speeds, classes.playedSpeeds].map(className => (
        <svg
          key={className}
          className={className}
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <path d={speedPath} vectorEffect="non-scaling-stroke" />
        </svg>
      ))}
      {ticks.map(({ timeMs, isMidnight }) => (
        <span
          key={timeMs}
          className={classes.tick}
          style={{ left: `${getTimePct(track, timeMs)}%` }}
        >
          {isMidnight ? formatShortDate(timeMs) : formatTime(timeMs)}
        </span>
      ))}
    </div>
  );
});
