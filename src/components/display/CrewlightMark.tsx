import type { ColorName } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

const RAYS_PATH =
  'M48 16.5v-5M28.55 24.55l-3.5-3.5M67.45 24.55l3.5-3.5M20.5 44h-5M75.5 44h5';
const HEAD_PATH =
  'M30.68 54a20 20 0 1 1 34.64 0l-6.35 11a2 2 0 0 1-1.73 1H38.76a2 2 0 0 1-1.73-1ZM48 32a12 12 0 1 0 0 24 12 12 0 0 0 0-24Z';
const BASE_PATH =
  'M41.36 69.5h13.28a1 1 0 0 1 .87 1.5l-5.78 10.5a2 2 0 0 1-3.46 0L40.49 71a1 1 0 0 1 .87-1.5Z';
const LAMP_GLOW_COLOR = '#E9FFE4';

interface CrewlightMarkProps {
  size: number;
  color?: ColorName;
  /** An unlit mark has no rays. It means that location is not shared. */
  isLit?: boolean;
}

export function CrewlightMark({
  size,
  color = 'accent',
  isLit = true,
}: CrewlightMarkProps) {
  const { colors, colorScheme } = useTheme();
  const fill = colors[color];
  const hasGlow = isLit && color === 'accent' && colorScheme === 'dark';
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={isLit ? '8 6 80 80' : '8 13 80 80'}
      >
        {isLit && (
          <Path
            d={RAYS_PATH}
            stroke={fill}
            strokeWidth={5}
            strokeLinecap="round"
          />
        )}
        <Path d={HEAD_PATH} fill={fill} fillRule="evenodd" />
        <Path d={BASE_PATH} fill={fill} />
        <Circle cx={48} cy={44} r={8} fill={hasGlow ? LAMP_GLOW_COLOR : fill} />
      </Svg>
    </View>
  );
}
