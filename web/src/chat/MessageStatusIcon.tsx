import type { MessageStatus } from '@crewlight/client-core/chat/message-rows';
import { Check, CheckCheck, CircleAlert, Clock } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const STATUS_ICONS = {
  pending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

/** Renders nothing for a received message, whose `status` is null. */
export function MessageStatusIcon({
  status,
}: {
  status: MessageStatus | null;
}) {
  const { t } = useTranslation();
  if (!status) {
    return null;
  }
  const Icon = STATUS_ICONS[status];
  return <Icon size={15} role="img" aria-label={t(`chat.status.${status}`)} />;
}
