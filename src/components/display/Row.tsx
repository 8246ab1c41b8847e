import { spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Spinner } from '../feedback/Spinner';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Takes the icon's position; usually an Avatar. */
  leading?: ReactNode;
  /** The current value of the setting that the row opens. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  isLoading = false,
}: RowProps) {
  // Beside an avatar the title is a name, which has no practical length limit.
  const isNamed = leading !== undefined;
  const content = (
    <>
      {leading}
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
      )}
      <View style={styles.texts}>
        <Text
          color={isDestructive ? 'danger' : 'textPrimary'}
          isStrong={isNamed}
          numberOfLines={isNamed ? 2 : undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="label"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {isLoading ? <Spinner /> : trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={isLoading} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  value: { maxWidth: '48%', paddingVertical: spacing.sm },
});
