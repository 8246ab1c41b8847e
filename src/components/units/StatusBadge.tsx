import type { UnitStatus } from '@crewlight/client-core/api/generated-api';
import type { ColorName } from '@crewlight/client-core/theme/tokens';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

/** Drawn on a 20 × 20 grid. The arrow points north. */
const GLYPH_PATHS: Record<UnitStatus, string> = {
  moving: 'M10 5.6 13 13.2 10 11.7 7 13.2Z',
  stopped: 'M8 6.8v6.4M12 6.8v6.4',
  offline: 'm6.8 13.2 6.4-6.4',
  noFix: 'M7.8 8a2.2 2.2 0 1 1 3.3 1.9c-.7.4-1.1.8-1.1 1.4M10 14.2v.01',
};
const DEFAULT_HEADING_DEG = 45;
const HEADING_STEP_DEG = 15;

/** Rounds a heading, so that a marker's bitmap is not redrawn for an invisible change. */
export function roundHeading(headingDeg: number | null | undefined): number {
  return (
    Math.round((headingDeg ?? DEFAULT_HEADING_DEG) / HEADING_STEP_DEG) *
    HEADING_STEP_DEG
  );
}

interface StatusBadgeProps {
  status: UnitStatus;
  headingDeg?: number | null;
  size?: number;
  /** Separates the badge from what it overlaps. */
  outlineColor?: ColorName;
}

/** Shows a status by shape as well as by color. */
export function StatusBadge({
  status,
  headingDeg,
  size = 18,
  outlineColor,
}: StatusBadgeProps) {
  const { colors } = useTheme();
  const isMoving = status === 'moving';
  return (
    <Svg width={size} height={size} viewBox="-1 -1 22 22">
      {outlineColor && (
        <Circle cx={10} cy={10} r={11} fill={colors[outlineColor]} />
      )}
      <Circle cx={10} cy={10} r={9} fill={colors[STATUS_COLORS[status]]} />
      <Path
        d={GLYPH_PATHS[status]}
        transform={`rotate(${isMoving ? roundHeading(headingDeg) : 0} 10 10)`}
        fill={isMoving ? colors.background : 'none'}
        stroke={colors.background}
        strokeWidth={isMoving ? 1.4 : 1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
