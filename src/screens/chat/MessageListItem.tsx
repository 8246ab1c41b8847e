import type {
  MessageRow,
  TaskMessageRow,
} from '@crewlight/client-core/chat/message-rows';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { createThemedStyles } from '../../themes/theme';
import { MessageBubble } from './MessageBubble';
import { TaskMessageCard } from './TaskMessageCard';

function LabeledDivider({
  label,
  isAccented = false,
}: {
  label: string;
  isAccented?: boolean;
}) {
  const styles = useStyles();
  const line = <View style={[styles.line, isAccented && styles.accentLine]} />;
  return (
    <View style={styles.divider}>
      {line}
      <Text
        role="heading"
        variant="caption"
        color={isAccented ? 'accentText' : 'textSecondary'}
        isStrong={isAccented}
      >
        {label}
      </Text>
      {line}
    </View>
  );
}

function CancellationLine({ row }: { row: TaskMessageRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <View accessible style={styles.cancellation}>
      <Icon icon={Ban} size={14} color="danger" />
      <Text variant="caption" style={styles.cancellationText}>
        {t('chat.preview.taskCancellation', { title: row.task.title })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatTime(row.time)}
      </Text>
    </View>
  );
}

export function MessageListItem({ row }: { row: MessageRow }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  switch (row.type) {
    case 'text':
      return <MessageBubble row={row} />;
    case 'task':
      return <TaskMessageCard row={row} />;
    case 'taskCancellation':
      return <CancellationLine row={row} />;
    case 'dayDivider':
      return <LabeledDivider label={formatDay(row.time)} />;
    case 'unreadDivider':
      return (
        <LabeledDivider
          label={t('chat.conversation.unreadDivider')}
          isAccented
        />
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  accentLine: { backgroundColor: colors.accentText, opacity: 0.5 },
  cancellation: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.dangerSubtle,
  },
  cancellationText: { flexShrink: 1 },
}));
