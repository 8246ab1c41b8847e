import { getInitials } from '@crewlight/client-core/format/text';
import { radii, type ColorName } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Replaces the initials. */
  icon?: LucideIcon;
  size?: number;
  ringColor?: ColorName;
  /** Overlaps the bottom right corner. */
  badge?: ReactNode;
}

export function Avatar({
  name,
  icon,
  size = 44,
  ringColor,
  badge,
}: AvatarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View
        style={[
          styles.circle,
          ringColor && [styles.ring, { borderColor: colors[ringColor] }],
        ]}
      >
        {icon ? (
          <Icon icon={icon} size={Math.round(size * 0.46)} />
        ) : (
          <Text
            isStrong
            allowFontScaling={false}
            style={{ fontSize: Math.round(size / 3), lineHeight: size / 2 }}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  ring: { borderWidth: 2, backgroundColor: colors.surfaceRaised },
  badge: { position: 'absolute', right: -4, bottom: -4 },
}));
