export type ChatDialogName = 'new' | 'group';

export function getConversationPath(userId: string): string {
  return `/chats/${userId}`;
}
