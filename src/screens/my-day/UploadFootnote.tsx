import { HOUR_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { CardFootnote } from './CardFootnote';

export function UploadFootnote({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation();
  const { formatAge, formatTimestamp } = useFormatters();
  const {
    queuedFixCount: count,
    hasUploadFailed,
    shifts,
    lastUploadAt,
  } = useSharingSnapshot();

  function formatUploadTime(time: string): string {
    const isRecent = nowMs - Date.parse(time) < HOUR_MS;
    return isRecent ? formatAge(time, nowMs) : formatTimestamp(time, nowMs);
  }

  const isShiftPending = shifts.some(shift => !shift.isUploaded);
  if (hasUploadFailed && (count > 0 || isShiftPending)) {
    const text =
      count > 0
        ? t('sharing.upload.waiting', { count })
        : t('sharing.upload.shiftWaiting');
    return <CardFootnote icon={CloudOff} iconColor="warning" text={text} />;
  }
  if (count > 0) {
    return (
      <CardFootnote
        icon={CloudUpload}
        text={t('sharing.upload.uploading', { count })}
      />
    );
  }
  return (
    <CardFootnote
      icon={CloudCheck}
      iconColor="accentText"
      text={t('sharing.upload.complete')}
      detail={lastUploadAt && formatUploadTime(lastUploadAt)}
    />
  );
}
