import type { Task, TaskState } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/display/Badge';
import type { Tone } from '../../themes/surfaces';

const STATE_TONES: Record<TaskState, Tone> = {
  sent: 'neutral',
  accepted: 'accent',
  arrived: 'accent',
  done: 'accent',
  cancelled: 'danger',
};

export function TaskStateBadge({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const isNew = task.state === 'sent' && task.assigneeId === user.id;
  return (
    <Badge
      label={isNew ? t('tasks.new') : t(`tasks.state.${task.state}`)}
      tone={STATE_TONES[task.state]}
    />
  );
}
