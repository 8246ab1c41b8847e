import type { UnitStatus } from '@crewlight/client-core/api/generated-api';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import { getColorVariable } from '../theme/css-variables';

/** Drawn for a 16 px disc, where Lucide's outlines are illegible. The arrow points north. */
const GLYPH_PATHS: Record<UnitStatus, string> = {
  moving: 'M8 2.8l3.2 9L8 9.7l-3.2 2.1z',
  stopped: 'M6.3 5.5v5M9.7 5.5v5',
  offline: 'M10.6 5.4l-5.2 5.2',
  noFix: 'M6.1 6.2a1.9 1.9 0 1 1 2.9 1.6c-.6.4-1 .6-1 1.2M8 11.7v.1',
};

interface StatusBadgeProps {
  status: UnitStatus;
  headingDeg?: number | null;
  size?: number;
  className?: string;
}

/** Shows a status by shape as well as by color. */
export function StatusBadge({
  status,
  headingDeg,
  size = 16,
  className,
}: StatusBadgeProps) {
  const isMoving = status === 'moving';
  const glyphColor = getColorVariable('background');
  return (
    <svg
      viewBox="0 0 16 16"
      width={size}
      height={size}
      className={className}
      aria-hidden
    >
      <circle
        cx="8"
        cy="8"
        r="8"
        fill={getColorVariable(STATUS_COLORS[status])}
      />
      <path
        d={GLYPH_PATHS[status]}
        fill={isMoving ? glyphColor : 'none'}
        stroke={glyphColor}
        strokeWidth={isMoving ? 0.4 : 1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMoving ? `rotate(${headingDeg ?? 45} 8 8)` : undefined}
      />
    </svg>
  );
}
