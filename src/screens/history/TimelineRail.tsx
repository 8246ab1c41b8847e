import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

interface TimelineRailProps {
  isInterrupted: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of the vertical line. SVG draws it because iOS cannot dot a single border. */
export function TimelineRail({
  isInterrupted,
  isFirst,
  isLast,
}: TimelineRailProps) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1="50%"
        x2="50%"
        y1={isFirst ? '50%' : '0%'}
        y2={isLast ? '50%' : '100%'}
        stroke={isInterrupted ? colors.statusOffline : colors.statusMoving}
        strokeWidth={2}
        strokeDasharray={isInterrupted ? [2, 4] : undefined}
      />
    </Svg>
  );
}
