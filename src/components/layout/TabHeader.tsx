import { spacing } from '@crewlight/client-core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountButton } from '../buttons/AccountButton';
import { AlertsButton } from '../buttons/AlertsButton';
import { Text } from '../display/Text';

interface TabHeaderProps {
  title: string;
  /** Small text beside the title, such as a count. */
  detail?: string;
  /** Precedes the alerts and account buttons. */
  trailing?: ReactNode;
}

/** The large header of a tab screen. */
export function TabHeader({ title, detail, trailing }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
      </View>
      {trailing}
      <AlertsButton />
      <AccountButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
