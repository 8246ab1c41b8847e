import { spacing } from '@crewlight/client-core/theme/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Renders nothing without a message. */
export function ErrorLine({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.line}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
