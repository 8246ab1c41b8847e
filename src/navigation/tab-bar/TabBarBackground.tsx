import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { CENTER_BUTTON_OVERHANG, CENTER_BUTTON_SIZE } from './tab-bar-metrics';

const CORNER_RADIUS = 20;
/** From the bar's top edge down to the center of the center button. */
const BUTTON_CENTER_Y = CENTER_BUTTON_SIZE / 2 - CENTER_BUTTON_OVERHANG;
const NOTCH_RADIUS = 35;
const NOTCH_DEPTH = BUTTON_CENTER_Y + NOTCH_RADIUS;

/** Returns the bar's outline. Its sides and bottom lie off screen, so only the top edge is stroked. */
function getOutlinePath(width: number, height: number): string {
  const centerX = width / 2;
  const top = 0.5;
  return [
    `M -1 ${height + 1} V ${CORNER_RADIUS} Q -1 ${top} ${CORNER_RADIUS} ${top}`,
    `H ${centerX - 52}`,
    `Q ${centerX - 37} ${top} ${centerX - 34.5} 14`,
    `A ${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${centerX + 34.5} 14`,
    `Q ${centerX + 37} ${top} ${centerX + 52} ${top}`,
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
          cy={BUTTON_CENTER_Y}
          r={NOTCH_RADIUS}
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
