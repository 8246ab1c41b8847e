import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  selectClockOffsetMs,
  selectSocketState,
} from '@crewlight/client-core/realtime/connection-slice';
import { Group, Text } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsoleSelector } from '../store/hooks';
import { getColorVariable } from '../theme/css-variables';

function DisconnectedNotice() {
  const { t } = useTranslation();
  const { formatInlineTimestamp } = useFormatters();
  const clockOffsetMs = useConsoleSelector(selectClockOffsetMs);
  const [disconnectedAtMs] = useState(() => Date.now() + clockOffsetMs);
  return (
    <Group
      gap="sm"
      justify="center"
      wrap="nowrap"
      p="sm"
      c="warning"
      bg={getColorVariable('warningSubtle')}
    >
      <CloudOff size={16} />
      <Text size="sm" fw={500}>
        {t('webConsole.offline', {
          time: formatInlineTimestamp(disconnectedAtMs),
        })}
      </Text>
    </Group>
  );
}

export function OfflineBanner() {
  const socketState = useConsoleSelector(selectSocketState);
  return (
    <div role="status">
      {socketState === 'disconnected' && <DisconnectedNotice />}
    </div>
  );
}
