import { HOUR_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { spacing, type ColorName } from '@crewlight/client-core/theme/tokens';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import type { SharingSnapshot } from '../../services/sharing/sharing-snapshot';

function describeUploads(
  t: TFunction,
  { queuedFixCount: count, hasUploadFailed, shifts }: SharingSnapshot,
): { icon: LucideIcon; color: ColorName; text: string } {
  if (count > 0 && hasUploadFailed) {
    return {
      icon: CloudOff,
      color: 'warning',
      text: t('sharing.upload.waiting', { count }),
    };
  }
  if (count > 0) {
    return {
      icon: CloudUpload,
      color: 'textSecondary',
      text: t('sharing.upload.uploading', { count }),
    };
  }
  if (hasUploadFailed && shifts.some(shift => !shift.isUploaded)) {
    return {
      icon: CloudOff,
      color: 'warning',
      text: t('sharing.upload.shiftWaiting'),
    };
  }
  return {
    icon: CloudCheck,
    color: 'accentText',
    text: t('sharing.upload.complete'),
  };
}

export function UploadLine({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp } = useFormatters();
  const snapshot = useSharingSnapshot();
  const { icon, color, text } = describeUploads(t, snapshot);

  function formatUploadTime(time: string): string {
    const isRecent = nowMs - Date.parse(time) < HOUR_MS;
    return isRecent ? formatAge(time, nowMs) : formatTimestamp(time, nowMs);
  }

  return (
    <View accessible style={styles.row}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {snapshot.lastUploadAt !== null && (
        <Text variant="caption" color="textSecondary">
          {formatUploadTime(snapshot.lastUploadAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
