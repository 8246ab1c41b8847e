import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import { isManager, type Caller } from '../auth/caller.ts';
import type { MessageDelivery } from '../chat/chat-schemas.ts';
import { getUnitRecipientId } from '../chat/contact-service.ts';
import { upsertConversation } from '../chat/conversation-repository.ts';
import { appendMessage, publishDeliveries } from '../chat/message-service.ts';
import type { Database } from '../database/connection.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import { getManagerRoom, getUserRoom } from '../realtime/rooms.ts';
import { taskUpdateEvent } from './task-events.ts';
import { countOpenTasks, listTaskIds } from './task-list-repository.ts';
import {
  getTask,
  insertTask,
  insertTransition,
  listTasksByIds,
  lockTask,
  updateTaskState,
} from './task-repository.ts';
import type {
  Task,
  TaskChanges,
  TaskInput,
  TaskPage,
  TaskQuery,
} from './task-schemas.ts';
import {
  assertTransitionActor,
  assertTransitionOrder,
  getTransitionTime,
} from './task-transitions.ts';

const PAGE_SIZE = 50;

interface TaskWrite {
  task: Task;
  deliveries: MessageDelivery[];
}

export async function listTasks(
  { database, clock }: AppContext,
  caller: Caller,
  { unitId, ...query }: TaskQuery,
): Promise<TaskPage> {
  const { companyId } = caller;
  const now = clock.now();
  const scope = {
    unitId,
    assigneeId: isManager(caller) ? undefined : caller.userId,
  };
  const taskIds = await listTaskIds(database, companyId, {
    ...query,
    ...scope,
    now,
    limit: PAGE_SIZE + 1,
  });
  const pageTaskIds = taskIds.slice(0, PAGE_SIZE);
  const hasNextPage = taskIds.length > PAGE_SIZE;
  return {
    tasks: await listTasksByIds(database, companyId, pageTaskIds),
    nextCursor: hasNextPage ? (pageTaskIds.at(-1) ?? null) : null,
    ...(await countOpenTasks(database, companyId, scope, now)),
  };
}

/** An employee gets a 404 for a task that is assigned to someone else. */
export async function getVisibleTask(
  { database }: AppContext,
  caller: Caller,
  taskId: string,
): Promise<Task> {
  const task = await getTask(database, caller.companyId, taskId);
  if (!isManager(caller) && task.assigneeId !== caller.userId) {
    throw createNotFoundError('Task', taskId);
  }
  return task;
}

function appendTaskMessage(
  transaction: Database,
  companyId: string,
  task: Task,
  kind: 'task' | 'taskCancellation',
): Promise<MessageDelivery[]> {
  return appendMessage(transaction, companyId, [task.conversationId], {
    id: randomUUID(),
    senderId: task.createdBy,
    kind,
    text: task.title,
    taskId: task.id,
    sentAt: task.updatedAt,
  });
}

/** Runs `writeTask` in a transaction and publishes its result after the commit. */
async function commitTaskWrite(
  { database, publisher }: AppContext,
  companyId: string,
  writeTask: (transaction: Database) => Promise<TaskWrite>,
): Promise<Task> {
  const { task, deliveries } = await database.transaction().execute(writeTask);
  publisher.publish(
    taskUpdateEvent,
    [getManagerRoom(companyId), getUserRoom(task.assigneeId)],
    task,
  );
  publishDeliveries(publisher, deliveries);
  return task;
}

/** Creates the task and its card in the conversation between the caller and the assignee. */
export async function createTask(
  context: AppContext,
  { companyId, userId }: Caller,
  { id = randomUUID(), ...input }: TaskInput,
): Promise<Task> {
  const now = context.clock.now();
  const assigneeId = await getUnitRecipientId(context, companyId, input.unitId);
  return commitTaskWrite(context, companyId, async transaction => {
    const isInserted = await insertTask(transaction, companyId, {
      ...input,
      id,
      note: input.note || null,
      targetAddress: input.targetAddress || null,
      assigneeId,
      createdBy: userId,
      conversationId: await upsertConversation(
        transaction,
        companyId,
        userId,
        assigneeId,
      ),
      createdAt: now,
      updatedAt: now,
    });
    if (!isInserted) {
      const task = await getTask(transaction, companyId, id);
      if (task.createdBy !== userId) {
        throw new ApiError(409, 'idTaken', `Task id ${id} is in use`);
      }
      return { task, deliveries: [] };
    }
    await insertTransition(transaction, companyId, id, {
      state: 'sent',
      userId,
      occurredAt: now,
    });
    const task = await getTask(transaction, companyId, id);
    return {
      task,
      deliveries: await appendTaskMessage(transaction, companyId, task, 'task'),
    };
  });
}

/** Repeating the current state succeeds and changes nothing. */
export function changeTaskState(
  context: AppContext,
  { companyId, userId }: Caller,
  taskId: string,
  { state, occurredAt }: TaskChanges,
): Promise<Task> {
  const now = context.clock.now();
  return commitTaskWrite(context, companyId, async transaction => {
    await lockTask(transaction, companyId, taskId);
    const currentTask = await getTask(transaction, companyId, taskId);
    assertTransitionActor(currentTask, state, userId);
    if (currentTask.state === state) {
      return { task: currentTask, deliveries: [] };
    }
    assertTransitionOrder(currentTask, state);
    await updateTaskState(transaction, companyId, taskId, {
      state,
      updatedAt: now,
    });
    await insertTransition(transaction, companyId, taskId, {
      state,
      userId,
      occurredAt: getTransitionTime(currentTask, occurredAt ?? now, now),
    });
    const task = await getTask(transaction, companyId, taskId);
    const deliveries =
      state === 'cancelled'
        ? await appendTaskMessage(
            transaction,
            companyId,
            task,
            'taskCancellation',
          )
        : [];
    return { task, deliveries };
  });
}
