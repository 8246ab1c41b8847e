import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  getCallNumber,
  getUnitRecipientId,
} from '@crewlight/client-core/chat/unit-recipient';
import { Group } from '@mantine/core';
import {
  ClipboardPlus,
  History,
  MessageCircle,
  Phone,
  Route,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getConversationPath } from '../../chat/chat-route';
import { RoundAction } from '../../components/RoundAction';
import { getHistoryPath } from '../../history/history-path';
import { useTaskParams } from '../../tasks/use-task-params';
import { useMapSelection } from '../use-map-selection';

export function UnitActions({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { startRoute } = useMapSelection();
  const { openEditor } = useTaskParams();
  const recipientId = getUnitRecipientId(unit);
  const callNumber = getCallNumber(unit);
  return (
    <Group justify="center" align="flex-start" gap={0} wrap="nowrap">
      <RoundAction
        icon={History}
        label={t('units.action.history')}
        to={getHistoryPath(unit.id)}
      />
      {callNumber ? (
        <RoundAction
          icon={Phone}
          label={t('units.action.call')}
          to={`tel:${callNumber}`}
        />
      ) : (
        <RoundAction
          icon={MessageCircle}
          label={t('units.action.message')}
          isDisabled={!recipientId}
          to={recipientId ? getConversationPath(recipientId) : undefined}
        />
      )}
      <RoundAction
        icon={ClipboardPlus}
        label={t('units.action.assignTask')}
        isPrimary
        isDisabled={!recipientId}
        onClick={() => openEditor({ unitId: unit.id })}
      />
      <RoundAction
        icon={Route}
        label={t('units.action.route')}
        isDisabled={unit.lastFix === null || unit.archivedAt !== null}
        onClick={startRoute}
      />
    </Group>
  );
}
