import type { TimelineRow } from '@crewlight/client-core/history/timeline-rows';
import { CirclePause, MapPinOff, Route, type LucideIcon } from 'lucide-react';
import { memo } from 'react';
import { TwoLineText } from '../components/TwoLineText';
import { StatusBadge } from '../units/StatusBadge';
import classes from './TimelineEntry.module.css';
import { EndpointRing, StopNumber } from './TrackSymbols';

/** The row types that connect two locations. */
const CONNECTOR_ICONS: Partial<Record<TimelineRow['type'], LucideIcon>> = {
  leg: Route,
  gap: MapPinOff,
  break: CirclePause,
};

interface TimelineEntryProps {
  row: TimelineRow;
  isFirst: boolean;
  isLast: boolean;
  /** Set while playback is in this row. */
  cursorLabel: string | undefined;
}

export const TimelineEntry = memo(function TimelineEntry({
  row,
  isFirst,
  isLast,
  cursorLabel,
}: TimelineEntryProps) {
  const { type, title, subtitle, detail, stopNumber } = row;
  const ConnectorIcon = CONNECTOR_ICONS[type];
  const isActiveLeg = type === 'leg' && cursorLabel !== undefined;

  return (
    <div
      className={ConnectorIcon ? classes.connector : classes.location}
      data-type={type}
      data-first={isFirst}
      data-last={isLast}
      data-active={isActiveLeg}
    >
      <span className={classes.axis}>
        {stopNumber !== undefined && <StopNumber stopNumber={stopNumber} />}
        {(type === 'start' || type === 'end') && <EndpointRing type={type} />}
        {isActiveLeg && (
          <StatusBadge status="moving" headingDeg={180} size={18} />
        )}
      </span>
      {ConnectorIcon ? (
        <span className={classes.connectorTitle}>
          <ConnectorIcon size={14} />
          {title}
        </span>
      ) : (
        <TwoLineText title={title} subtitle={subtitle} isWrapped />
      )}
      <span className={classes.detail}>
        {isActiveLeg ? cursorLabel : detail}
      </span>
    </div>
  );
});
