import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';

export function StopSymbol({ stopNumber }: { stopNumber: number }) {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <Text
        variant="caption"
        color="background"
        isStrong
        allowFontScaling={false}
      >
        {stopNumber}
      </Text>
    </View>
  );
}

export function EndpointSymbol({ type }: { type: 'start' | 'end' }) {
  const styles = useStyles();
  return <View style={[styles.endpoint, styles[type]]} />;
}

const useStyles = createThemedStyles(colors => ({
  stop: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.statusStopped,
  },
  endpoint: {
    width: 16,
    height: 16,
    borderWidth: 4,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  start: { borderColor: colors.textPrimary },
  end: { borderColor: colors.statusMoving },
}));
