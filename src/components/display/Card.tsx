import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../themes/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
