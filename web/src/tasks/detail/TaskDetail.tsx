import type { Task } from '@crewlight/client-core/api/generated-api';
import { getBounds } from '@crewlight/client-core/map/camera';
import { useSession } from '@crewlight/client-core/session/session-context';
import { getTargetPoint } from '@crewlight/client-core/tasks/task-target';
import { useCurrentTask } from '@crewlight/client-core/tasks/use-current-task';
import { useTaskCancellation } from '@crewlight/client-core/tasks/use-task-actions';
import { Button, Card, Flex, Group, Stack, Text, Title } from '@mantine/core';
import { Ban, Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { MessageShortcut } from '../../chat/MessageShortcut';
import { Avatar } from '../../components/Avatar';
import { TwoLineText } from '../../components/TwoLineText';
import { BaseMap } from '../../map/BaseMap';
import { PinMarker } from '../../map/PinMarker';
import { TaskFacts } from '../TaskFacts';
import { TaskProgressLine } from '../TaskProgressLine';

interface ParticipantProps {
  userId: string;
  name: string;
  description: string;
}

function Participant({ userId, name, description }: ParticipantProps) {
  const { user } = useSession();
  return (
    <Group wrap="nowrap">
      <Avatar name={name} />
      <TwoLineText title={name} subtitle={description} />
      {userId !== user.id && <MessageShortcut userId={userId} name={name} />}
    </Group>
  );
}

interface TaskDetailProps {
  task: Task;
  onCopyClick: () => void;
  onCancelClick: () => void;
}

export function TaskDetail({
  task: storedTask,
  onCopyClick,
  onCancelClick,
}: TaskDetailProps) {
  const { t } = useTranslation();
  const task = useCurrentTask(storedTask);
  const { canCancel } = useTaskCancellation(task);
  const point = getTargetPoint(task);
  return (
    <>
      <Stack gap="xs">
        <Title order={3} fz="lg" lh="lg">
          {task.title}
        </Title>
        {task.note && (
          <Text size="sm" style={{ whiteSpace: 'pre-wrap' }}>
            {task.note}
          </Text>
        )}
      </Stack>
      <TaskFacts task={task} />
      {point && (
        <Card padding={0} withBorder>
          <Flex h={260}>
            <BaseMap getContentBounds={() => getBounds([point])}>
              <PinMarker point={point} />
            </BaseMap>
          </Flex>
        </Card>
      )}
      <Card py="md">
        <TaskProgressLine task={task} hasTimes />
      </Card>
      <Participant
        userId={task.assigneeId}
        name={task.assigneeName}
        description={t('tasks.detail.assignee')}
      />
      <Participant
        userId={task.createdBy}
        name={task.creatorName}
        description={t('tasks.detail.creator')}
      />
      <Stack gap="sm" mt="auto">
        <Button
          variant="default"
          leftSection={<Copy size={16} />}
          onClick={onCopyClick}
        >
          {t('tasks.copy')}
        </Button>
        {canCancel && (
          <Button
            variant="light"
            color="danger"
            leftSection={<Ban size={16} />}
            onClick={onCancelClick}
          >
            {t('tasks.cancellation.action')}
          </Button>
        )}
      </Stack>
    </>
  );
}
