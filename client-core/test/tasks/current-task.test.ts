import { buildTask } from '../../../dev/api-stand-in/factories';
import { getCurrentTask } from '../../src/tasks/current-task';
import { taskReceived, taskSlice } from '../../src/tasks/task-slice';
import { getTaskSteps } from '../../src/tasks/task-states';

const task = buildTask();
const occurredAt = '2027-01-12T10:00:00.000Z';

const buildAction = state => ({
  taskId: task.id,
  userId: task.assigneeId,
  state,
  occurredAt,
});

describe('getCurrentTask', () => {
  it('applies queued actions in order, with the times of their taps', () => {
    const currentTask = getCurrentTask(
      task,
      [],
      [buildAction('accepted'), buildAction('arrived')],
    );

    expect(getTaskSteps(currentTask)).toMatchObject([
      { state: 'sent', occurredAt: task.createdAt },
      { state: 'accepted', occurredAt },
      { state: 'arrived', occurredAt },
      { state: 'done', occurredAt: null },
    ]);
  });

  it('keeps a task cancelled despite a queued action', () => {
    const cancellation = { ...task, state: 'cancelled' as const, version: 2 };

    expect(
      getCurrentTask(task, [cancellation], [buildAction('accepted')]).state,
    ).toBe('cancelled');
  });

  it('ignores progress that is older than the task', () => {
    const acceptance = { ...task, state: 'accepted' as const, version: 2 };

    expect(
      getCurrentTask({ ...task, state: 'done', version: 4 }, [acceptance], [])
        .state,
    ).toBe('done');
  });

  it('shows the newest of two reordered events', () => {
    const { recentProgress } = [
      taskReceived({ ...task, state: 'arrived', version: 3 }),
      taskReceived({ ...task, state: 'accepted', version: 2 }),
    ].reduce(taskSlice.reducer, taskSlice.getInitialState());

    expect(getCurrentTask(task, recentProgress, []).state).toBe('arrived');
  });
});
