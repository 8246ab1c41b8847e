import type { Point } from '@crewlight/client-core/geo/points';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { MapMarker } from './MapShapes';

interface PinMarkerProps {
  point: Point;
  label: string;
}

export function PinMarker({ point, label }: PinMarkerProps) {
  const { colors } = useTheme();
  return (
    <MapMarker
      point={point}
      appearanceKey="pin"
      accessibilityLabel={label}
      zIndex={3}
    >
      {/* The lower half is empty, which puts the pin's tip at the marker's center. */}
      <Svg width={36} height={88}>
        <Path
          d="M18 44C13 36 3 28 3 17a15 15 0 0 1 30 0c0 11-10 19-15 27Z"
          fill={colors.textPrimary}
          stroke={colors.background}
          strokeWidth={2}
        />
        <Circle cx={18} cy={17} r={5.5} fill={colors.background} />
      </Svg>
    </MapMarker>
  );
}
