import { useComposer } from '@crewlight/client-core/chat/use-composer';
import { ActionIcon, Group, Stack, Text, Textarea } from '@mantine/core';
import { CloudOff, SendHorizontal, UserX } from 'lucide-react';
import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import classes from './ConversationPane.module.css';

interface ComposerProps {
  recipientId: string;
  recipientName: string | undefined;
}

/** Enter sends, and Shift+Enter starts a new line. */
export function Composer({ recipientId, recipientName }: ComposerProps) {
  const { t } = useTranslation();
  const {
    text,
    counterText,
    errorMessage,
    disabledReason,
    disabledMessage,
    changeText,
    sendDraft,
  } = useComposer(recipientId);
  const isDisabled = disabledReason !== null;

  function handleKeyDown(event: KeyboardEvent) {
    // During composition, Enter confirms the input method's candidate.
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      sendDraft();
    }
  }

  return (
    <Stack gap="sm" mb="sm" className={classes.centered}>
      {disabledMessage && (
        <Notice
          icon={disabledReason === 'disconnected' ? CloudOff : UserX}
          color="warning"
          message={disabledMessage}
        />
      )}
      {(errorMessage ?? counterText) && (
        <Group justify="space-between" px="sm" wrap="nowrap">
          <Text size="xs" c="danger" role="alert">
            {errorMessage}
          </Text>
          <Text size="xs" c="dimmed">
            {counterText}
          </Text>
        </Group>
      )}
      <Group gap="sm" align="flex-end" wrap="nowrap">
        <Textarea
          flex={1}
          radius={22}
          classNames={{ input: classes.composerInput }}
          autosize
          maxRows={8}
          autoFocus
          aria-label={t('chat.composer.label')}
          placeholder={
            recipientName
              ? t('chat.composer.placeholder', { name: recipientName })
              : t('chat.composer.label')
          }
          disabled={isDisabled}
          error={errorMessage !== null}
          value={text}
          onChange={event => changeText(event.currentTarget.value)}
          onKeyDown={handleKeyDown}
        />
        <ActionIcon
          variant="filled"
          size={44}
          aria-label={t('chat.composer.send')}
          disabled={isDisabled}
          onClick={sendDraft}
        >
          <SendHorizontal size={20} />
        </ActionIcon>
      </Group>
    </Stack>
  );
}
