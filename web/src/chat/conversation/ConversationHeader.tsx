import type { Contact, Unit } from '@crewlight/client-core/api/generated-api';
import {
  describeRecipient,
  hasAppUser,
} from '@crewlight/client-core/chat/unit-recipient';
import { joinDetails } from '@crewlight/client-core/format/text';
import { ActionIcon, Box, Group, Text, Tooltip } from '@mantine/core';
import { ClipboardPlus, MapPin } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Avatar } from '../../components/Avatar';
import { getUnitPath } from '../../live-map/unit-path';
import { useTaskParams } from '../../tasks/use-task-params';
import { UnitAvatar } from '../../units/UnitAvatar';

interface ConversationHeaderProps {
  peer: Contact;
  /** Undefined for a manager or an admin. */
  unit: Unit | undefined;
}

export function ConversationHeader({ peer, unit }: ConversationHeaderProps) {
  const { t } = useTranslation();
  const { openEditor } = useTaskParams();
  return (
    <>
      {unit ? <UnitAvatar unit={unit} /> : <Avatar name={peer.displayName} />}
      <Box flex={1} miw={0}>
        <Text component="h2" fw={600} truncate>
          {peer.displayName}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {joinDetails(
            t(`common.role.${peer.role}`),
            unit && describeRecipient(t, unit),
          )}
        </Text>
      </Box>
      {unit && (
        <Group gap="sm" wrap="nowrap">
          <Tooltip label={t('chat.conversation.showUnit')}>
            <ActionIcon
              component={Link}
              to={getUnitPath(unit.id)}
              aria-label={t('chat.conversation.showUnit')}
            >
              <MapPin size={18} />
            </ActionIcon>
          </Tooltip>
          {hasAppUser(unit) && (
            <Tooltip label={t('tasks.assignTask')}>
              <ActionIcon
                aria-label={t('tasks.assignTask')}
                onClick={() => openEditor({ unitId: unit.id })}
              >
                <ClipboardPlus size={18} />
              </ActionIcon>
            </Tooltip>
          )}
        </Group>
      )}
    </>
  );
}
