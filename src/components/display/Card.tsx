import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../themes/theme';

interface CardProps extends ViewProps {
  isCompact?: boolean;
}

export function Card({ isCompact = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isCompact && styles.compact, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: spacing.md, gap: spacing.sm },
}));
