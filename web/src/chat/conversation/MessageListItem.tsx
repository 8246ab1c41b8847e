import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import type {
  MessageRow,
  TaskMessageRow,
  TextRow,
} from '@crewlight/client-core/chat/message-rows';
import { messageDiscarded } from '@crewlight/client-core/chat/outbox-slice';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useCurrentTask } from '@crewlight/client-core/tasks/use-current-task';
import { Button, Divider, Group, Text } from '@mantine/core';
import { Ban, ClipboardList } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useConsoleDispatch } from '../../store/hooks';
import { TaskCard } from '../../tasks/TaskCard';
import { TaskFacts } from '../../tasks/TaskFacts';
import { TaskProgressLine } from '../../tasks/TaskProgressLine';
import { getColorVariable } from '../../theme/css-variables';
import { MessageStatusIcon } from '../MessageStatusIcon';
import classes from './MessageListItem.module.css';

function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}

function TimeAndStatus({ time, status }: Pick<TextRow, 'time' | 'status'>) {
  const { formatTime } = useFormatters();
  return (
    <span className={classes.time}>
      <time dateTime={time}>{formatTime(time)}</time>
      <MessageStatusIcon status={status} />
    </span>
  );
}

function TextMessage({
  row: { id, text, time, status, failure },
}: {
  row: TextRow;
}) {
  const { t } = useTranslation();
  const dispatch = useConsoleDispatch();
  return (
    <>
      <div className={classes.bubble} data-own={status !== null}>
        <span dir="auto">{text}</span>
        <TimeAndStatus time={time} status={status} />
      </div>
      {failure && (
        <Group gap="xs" justify="flex-end">
          <Text size="xs" c="danger">
            {joinDetails(
              t('chat.status.failed'),
              getFailureMessage(t, failure),
            )}
          </Text>
          <Button
            variant="subtle"
            size="compact-xs"
            onClick={() => dispatch(messageDiscarded(id))}
          >
            {t('chat.conversation.discardMessage')}
          </Button>
        </Group>
      )}
    </>
  );
}

function TaskMessage({ row }: { row: TaskMessageRow }) {
  const { t } = useTranslation();
  const task = useCurrentTask(row.task);
  const header = (
    <Group gap="xs" c="accent" fw={600}>
      <ClipboardList size={15} />
      {t('tasks.task')}
      <TimeAndStatus time={row.time} status={row.status} />
    </Group>
  );
  return (
    <div className={classes.task} data-own={row.status !== null}>
      <TaskCard task={task} header={header}>
        {task.note && (
          <Text size="xs" lineClamp={4} mt={-4}>
            {task.note}
          </Text>
        )}
        <TaskFacts task={task} />
        <TaskProgressLine task={task} />
      </TaskCard>
    </div>
  );
}

export function MessageListItem({ row }: { row: MessageRow }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  switch (row.type) {
    case 'text':
      return <TextMessage row={row} />;
    case 'task':
      return <TaskMessage row={row} />;
    case 'taskCancellation':
      return (
        <div className={classes.cancellation}>
          <Ban size={14} color={getColorVariable('danger')} />
          {t('chat.preview.taskCancellation', { title: row.task.title })}
          <TimeAndStatus time={row.time} status={null} />
        </div>
      );
    case 'dayDivider':
      return <Divider my="sm" label={formatDay(row.time)} />;
    case 'unreadDivider':
      return (
        <Divider
          ref={scrollIntoView}
          my="sm"
          color="accent"
          label={
            <Text span inherit c="accent" fw={600}>
              {t('chat.conversation.unreadDivider')}
            </Text>
          }
        />
      );
  }
}
