import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { constraints } from '../api/generated-constraints';
import { useFormatters } from '../format/formatters';
import { selectSocketState } from '../realtime/connection-slice';
import { useSession } from '../session/session-context';
import { useSharedDispatch, useSharedSelector } from '../store/shared-store';
import { selectConversationWithPeer } from './conversation-selectors';
import { draftChanged, messageQueued } from './outbox-slice';

const MAX_LENGTH = constraints.MessageInput.text.maxLength;
const COUNTER_THRESHOLD = 0.9 * MAX_LENGTH;

export function useDraft(recipientId: string): string {
  return useSharedSelector(state => state.outbox.drafts[recipientId] ?? '');
}

/** Returns `1,850 / 2,000` near the length limit, otherwise null. */
export function useMessageCounter(text: string): string | null {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { length } = text.trim();
  return length < COUNTER_THRESHOLD
    ? null
    : t('chat.composer.counter', {
        length: formatInteger(length),
        limit: formatInteger(MAX_LENGTH),
      });
}

function useDisabledReason(recipientId: string) {
  const { user } = useSession();
  return useSharedSelector(state => {
    const conversation = selectConversationWithPeer(
      state,
      user.id,
      recipientId,
    );
    if (conversation?.peer.isActive === false) {
      return 'deactivated';
    }
    return selectSocketState(state) === 'disconnected' ? 'disconnected' : null;
  });
}

export function useComposer(recipientId: string) {
  const { t } = useTranslation();
  const dispatch = useSharedDispatch();
  const text = useDraft(recipientId);
  const counterText = useMessageCounter(text);
  const disabledReason = useDisabledReason(recipientId);
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);
  const trimmedText = text.trim();
  const excessLength = trimmedText.length - MAX_LENGTH;

  function getErrorMessage(): string | null {
    if (excessLength > 0) {
      return t('chat.composer.tooLong', { count: excessLength });
    }
    return isEmptyErrorShown ? t('chat.composer.empty') : null;
  }

  function changeText(newText: string): void {
    setIsEmptyErrorShown(false);
    dispatch(draftChanged({ recipientId, text: newText }));
  }

  /** Returns whether the draft was valid and is now queued. */
  function sendDraft(): boolean {
    setIsEmptyErrorShown(trimmedText === '');
    const canSend = !disabledReason && trimmedText !== '' && excessLength <= 0;
    if (canSend) {
      dispatch(messageQueued({ recipientId, text: trimmedText }));
    }
    return canSend;
  }

  return {
    text,
    counterText,
    errorMessage: getErrorMessage(),
    disabledReason,
    disabledMessage: disabledReason && t(`chat.composer.${disabledReason}`),
    changeText,
    sendDraft,
  };
}
