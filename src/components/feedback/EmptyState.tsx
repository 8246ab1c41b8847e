import { spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/surfaces';
import { Button, type ButtonProps } from '../buttons/Button';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: string;
  action?: Pick<
    ButtonProps,
    'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'
  >;
}

/** Centers itself in the space that its parent has left. */
export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description ? (
          <Text variant="label" color="textSecondary" align="center">
            {description}
          </Text>
        ) : null}
      </View>
      {action && <Button size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: 300, gap: spacing.xs },
  action: { paddingHorizontal: spacing.xl },
});
