import { formatBadgeCount } from '@crewlight/client-core/format/text';
import { radii } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Text } from './Text';

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        color="onAccent"
        isStrong
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
