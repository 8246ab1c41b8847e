import { spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface ProfileHeaderProps {
  name: string;
  detail: string;
  /** Replaces the avatar's initials. */
  icon?: LucideIcon;
  badge?: ReactNode;
}

/** Names the user or unit that a screen of settings applies to. */
export function ProfileHeader({
  name,
  detail,
  icon,
  badge,
}: ProfileHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={name} icon={icon} size={56} />
      <View style={styles.texts}>
        <Text variant="title">{name}</Text>
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
        <View style={styles.badge}>{badge}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start' },
});
