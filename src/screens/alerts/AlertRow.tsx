import {
  ALERT_TONES,
  describeAlert,
} from '@crewlight/client-core/alerts/alert-kinds';
import type { Alert } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { IconCircle } from '../../components/display/IconCircle';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';
import { ALERT_ICONS } from './alert-icons';

/** Opens the alert's task, or else its unit. */
export function AlertRow({
  alert,
  onOpen,
}: {
  alert: Alert;
  onOpen: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { kind, unitId, unitName, taskId, isRead } = alert;
  const message = describeAlert(t, alert);
  const time = formatTime(alert.occurredAt);
  const textColor = isRead ? 'textSecondary' : 'textPrimary';

  function handlePress() {
    onOpen();
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId });
    } else {
      navigation.navigate('UnitDetail', { unitId });
    }
  }

  return (
    <Touchable
      aria-label={joinDetails(
        unitName,
        message,
        time,
        !isRead && t('alerts.unread'),
      )}
      onPress={handlePress}
      style={styles.row}
    >
      <IconCircle icon={ALERT_ICONS[kind]} tone={ALERT_TONES[kind]} />
      <View style={styles.texts}>
        <Text color={textColor} isStrong numberOfLines={1}>
          {unitName}
        </Text>
        <Text variant="label" color={textColor} numberOfLines={2}>
          {message}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
        <View style={[styles.dot, !isRead && styles.unreadDot]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  unreadDot: { backgroundColor: colors.accentText },
}));
