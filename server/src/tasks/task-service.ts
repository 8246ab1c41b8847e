import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { MessageDelivery } from '../chat/chat-schemas.ts';
import { getUnitRecipientId } from '../chat/contact-service.ts';
import { upsertConversation } from '../chat/conversation-repository.ts';
import { appendMessage, publishDeliveries } from '../chat/message-service.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom, getUserRoom } from '../realtime/rooms.ts';
import { lockUnitsForShare } from '../units/unit-repository.ts';
import { taskUpdateEvent } from './task-events.ts';
import {
  getTask,
  insertTask,
  insertTransition,
  lockTask,
  updateTaskState,
} from './task-repository.ts';
import type { Task, TaskChanges, TaskInput } from './task-schemas.ts';
import {
  assertTransitionActor,
  assertTransitionOrder,
  getTransitionTime,
} from './task-transitions.ts';

interface TaskWrite {
  task: Task;
  deliveries: MessageDelivery[];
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
    // A data deletion locks the unit before the conversation. The reverse order would deadlock.
    await lockUnitsForShare(transaction, companyId, [input.unitId]);
    const conversationId = await upsertConversation(
      transaction,
      companyId,
      userId,
      assigneeId,
    );
    const isInserted = await insertTask(transaction, companyId, {
      ...input,
      id,
      note: input.note || null,
      targetAddress: input.targetAddress || null,
      assigneeId,
      createdBy: userId,
      conversationId,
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
