import { useTranslation } from 'react-i18next';
import { useSession } from '../session/session-context';
import type { ConversationView } from './conversation-selectors';
import { formatMessagePreview } from './message-preview';
import { getMessageStatus, type MessageStatus } from './message-rows';
import { useDraft } from './use-composer';

interface ConversationPreview {
  text: string;
  isDraft: boolean;
  status: MessageStatus | null;
}

/** Returns the line under a conversation's name. An unread message takes precedence over a draft. */
export function useConversationPreview({
  peer,
  lastMessage,
  unreadCount,
}: ConversationView): ConversationPreview {
  const { t } = useTranslation();
  const { user } = useSession();
  const draft = useDraft(peer.userId).trim();
  const isDraft = draft !== '' && unreadCount === 0;
  if (isDraft || !lastMessage) {
    return { text: draft, isDraft, status: null };
  }
  return {
    text: formatMessagePreview(t, lastMessage),
    isDraft,
    status: getMessageStatus(lastMessage, {
      userId: user.id,
      peerReadSequence: peer.readSequence,
    }),
  };
}
