import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

const CORNER_RADIUS = 20;
const NOTCH_DEPTH = 40;

/** Returns the bar's outline. Its sides and bottom lie off screen, so only the top edge is stroked. */
function getOutlinePath(width: number, height: number): string {
  const centerX = width / 2;
  const top = 0.5;
  return [
    `M -1 ${height + 1} V ${CORNER_RADIUS} Q -1 ${top} ${CORNER_RADIUS} ${top}`,
    `H ${centerX - 62}`,
    `C ${centerX - 47} ${top} ${centerX - 41} 6 ${centerX - 37} 16`,
    `C ${centerX - 31} 31 ${centerX - 16} ${NOTCH_DEPTH} ${centerX} ${NOTCH_DEPTH}`,
    `C ${centerX + 16} ${NOTCH_DEPTH} ${centerX + 31} 31 ${centerX + 37} 16`,
    `C ${centerX + 41} 6 ${centerX + 47} ${top} ${centerX + 62} ${top}`,
    `H ${width - CORNER_RADIUS} Q ${width + 1} ${top} ${width + 1} ${CORNER_RADIUS}`,
    `V ${height + 1} Z`,
  ].join(' ');
}

export function TabBarBackground({ height }: { height: number }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const canvasHeight = NOTCH_DEPTH + height;
  return (
    <View aria-hidden style={styles.background}>
      <Svg
        width={width}
        height={canvasHeight}
        viewBox={`0 ${-NOTCH_DEPTH} ${width} ${canvasHeight}`}
      >
        {/* Hides the text that scrolls behind the gap around the center button. */}
        <Circle
          cx={width / 2}
          cy={0}
          r={NOTCH_DEPTH}
          fill={colors.background}
        />
        <Path
          d={getOutlinePath(width, height)}
          fill={colors.surface}
          stroke={colors.border}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
