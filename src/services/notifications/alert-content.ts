import type { Message } from '@crewlight/client-core/api/generated-api';
import type { ConversationView } from '@crewlight/client-core/chat/conversation-selectors';
import { joinDetails } from '@crewlight/client-core/format/text';
import { formatShortTarget } from '@crewlight/client-core/tasks/task-target';
import type { TFunction } from 'i18next';
import type { AlertContent } from './notification-service';

function createTaskAlert(
  t: TFunction,
  { kind, task }: Message,
): AlertContent | null {
  // A task that was accepted or cancelled meanwhile is no longer new.
  if (kind === 'text' || !task || (kind === 'task' && task.state !== 'sent')) {
    return null;
  }
  return {
    // A cancellation has the id of its task's alert, and so replaces it.
    id: `task:${task.id}`,
    title: t(`chat.alerts.${kind}`, { name: task.creatorName }),
    body: joinDetails(task.title, formatShortTarget(task)),
    channelName: t('sharing.alertChannelName'),
    target: { type: 'task', taskId: task.id },
  };
}

function createTextAlert(
  t: TFunction,
  { id, peer, unreadCount }: ConversationView,
  message: Message,
): AlertContent {
  const name = peer.displayName;
  return {
    id: `conversation:${id}`,
    title:
      unreadCount > 1
        ? t('chat.alerts.unreadTitle', { name, count: unreadCount })
        : name,
    body: message.text,
    channelName: t('sharing.alertChannelName'),
    target: { type: 'conversation', userId: peer.userId },
  };
}

/** Returns one alert per task, and one for the newest text message. */
export function createMessageAlerts(
  t: TFunction,
  conversation: ConversationView,
  messages: Message[],
): AlertContent[] {
  const taskAlerts = messages.flatMap(
    message => createTaskAlert(t, message) ?? [],
  );
  const lastTextMessage = messages.filter(({ kind }) => kind === 'text').at(-1);
  return lastTextMessage
    ? [...taskAlerts, createTextAlert(t, conversation, lastTextMessage)]
    : taskAlerts;
}
