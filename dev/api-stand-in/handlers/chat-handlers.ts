import type {
  Task,
  TaskTransition,
} from '@crewlight/client-core/api/generated-api';
import { getUnitRecipientId } from '@crewlight/client-core/chat/unit-recipient';
import {
  isTaskOpen,
  isTaskOverdue,
} from '@crewlight/client-core/tasks/task-states';
import { buildTask } from '../factories';
import { getById, StandInError, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

export function applyTransition(task: Task, transition: TaskTransition): void {
  task.state = transition.state;
  task.transitions = [...task.transitions, transition];
  task.version += 1;
}

/** Messages need a socket, so conversations come from the fake Socket.IO server in test/fakes. */
export function createChatHandlers(data: StandInData): Handlers {
  const listUsers = () => data.accounts.map(({ user }) => user);
  return {
    listConversations: () => [],
    listContacts: (_input, getCaller) =>
      listUsers()
        .filter(({ id }) => id !== getCaller().id)
        .map(({ id, displayName, role, unitId }) => ({
          userId: id,
          displayName,
          role,
          unitId,
        })),
    listTasks({ filter = 'open', unitId }) {
      const tasks = data.tasks.filter(
        task => !unitId || task.unitId === unitId,
      );
      const tasksByFilter = {
        open: tasks.filter(isTaskOpen),
        overdue: tasks.filter(task => isTaskOverdue(task, Date.now())),
        closed: tasks.filter(task => !isTaskOpen(task)),
      };
      return {
        tasks: tasksByFilter[filter],
        nextCursor: null,
        openCount: tasksByFilter.open.length,
        overdueCount: tasksByFilter.overdue.length,
      };
    },
    getTask: id => getById(data.tasks, id),
    createTask(input, getCaller) {
      const assigneeId = getUnitRecipientId(getById(data.units, input.unitId));
      if (!assigneeId) {
        throw new StandInError(409, 'noRecipient', { field: 'unitId' });
      }
      const task = buildTask({
        ...input,
        assigneeId,
        assigneeName: getById(listUsers(), assigneeId).displayName,
        createdBy: getCaller().id,
        creatorName: getCaller().displayName,
      });
      data.tasks.push(task);
      return task;
    },
    changeTaskState({ id, taskChanges }, getCaller) {
      const task = getById(data.tasks, id);
      if (task.state === 'cancelled') {
        throw new StandInError(409, 'taskCancelled');
      }
      const { state, occurredAt = new Date().toISOString() } = taskChanges;
      applyTransition(task, { state, occurredAt, userId: getCaller().id });
      return task;
    },
    estimateArrival: () => ({ estimate: null }),
    suggestAssignees: () => [],
    listDriverAssignments: () => [],
  };
}
