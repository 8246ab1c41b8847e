import type { MessageStatus } from '@crewlight/client-core/chat/message-rows';
import type { ColorName } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';

const STATUS_ICONS: Record<MessageStatus, LucideIcon> = {
  pending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

interface MessageStatusIconProps {
  status: MessageStatus;
  color: ColorName;
}

export function MessageStatusIcon({ status, color }: MessageStatusIconProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon
        icon={STATUS_ICONS[status]}
        size={15}
        color={color}
        strokeWidth={2}
      />
    </View>
  );
}
