import { randomUUID } from 'node:crypto';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';
import type { MessageDelivery } from '../chat/chat-schemas.ts';
import { findRecipientId } from '../chat/contact-service.ts';
import { upsertConversation } from '../chat/conversation-repository.ts';
import { markAcceptedCardsRead } from '../chat/conversation-service.ts';
import { appendMessage, publishDeliveries } from '../chat/message-service.ts';
import { acquireAdvisoryLock } from '../database/advisory-locks.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import { getManagerRoom, getUserRoom } from '../realtime/rooms.ts';
import { lockUnitsForShare } from '../units/unit-repository.ts';
import { getUnit } from '../units/unit-view-repository.ts';
import { taskUpdateEvent } from './task-events.ts';
import {
  findTask,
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

async function getAssigneeId(
  transaction: Database,
  companyId: string,
  unitId: string,
  now: Date,
): Promise<string> {
  const unit = await getUnit(transaction, companyId, unitId, now);
  const assigneeId = findRecipientId(unit);
  if (!assigneeId) {
    throw new ApiError(
      409,
      'noRecipient',
      `Unit ${unitId} has no active user or driver`,
      { field: 'unitId' },
    );
  }
  return assigneeId;
}

async function storeNewTask(
  transaction: Database,
  { companyId, userId }: Caller,
  input: TaskInput & { id: string },
  now: Date,
): Promise<Task> {
  const { id, unitId } = input;
  // A data deletion locks the unit before the conversation. The reverse order would deadlock.
  await lockUnitsForShare(transaction, companyId, [unitId]);
  const assigneeId = await getAssigneeId(transaction, companyId, unitId, now);
  const conversationId = await upsertConversation(
    transaction,
    companyId,
    userId,
    assigneeId,
  );
  await insertTask(transaction, companyId, {
    ...input,
    note: input.note || null,
    targetAddress: input.targetAddress || null,
    assigneeId,
    createdBy: userId,
    conversationId,
    createdAt: now,
    updatedAt: now,
  });
  await insertTransition(transaction, companyId, id, {
    state: 'sent',
    userId,
    occurredAt: now,
  });
  return getTask(transaction, companyId, id);
}

/** Creates the task and its card in the assignee's conversation. Repeating an id returns the stored task. */
export function createTask(
  context: AppContext,
  caller: Caller,
  { id = randomUUID(), ...input }: TaskInput,
): Promise<Task> {
  const { companyId, userId } = caller;
  const now = context.clock.now();
  return commitTaskWrite(context, companyId, async transaction => {
    await acquireAdvisoryLock(transaction, 'task_creation', id);
    const storedTask = await findTask(transaction, companyId, id);
    if (storedTask?.createdBy === userId) {
      return { task: storedTask, deliveries: [] };
    }
    if (storedTask) {
      throw new ApiError(409, 'idTaken', `Task id ${id} is in use`);
    }
    const task = await storeNewTask(transaction, caller, { ...input, id }, now);
    return {
      task,
      deliveries: await appendTaskMessage(transaction, companyId, task, 'task'),
    };
  });
}

function commitTransition(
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

/** Repeating the current state succeeds and leaves the task unchanged. Accepting a task marks its card as read. */
export async function changeTaskState(
  context: AppContext,
  caller: Caller,
  taskId: string,
  changes: TaskChanges,
): Promise<Task> {
  const task = await commitTransition(context, caller, taskId, changes);
  if (task.state === 'accepted') {
    await markAcceptedCardsRead(context, caller, task.conversationId);
  }
  return task;
}
