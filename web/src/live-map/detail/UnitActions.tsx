import type { Unit } from '@crewlight/client-core/api/generated-api';
import { Group } from '@mantine/core';
import { History, Phone, Route } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { RoundAction } from '../../components/RoundAction';
import { getHistoryPath } from '../../history/history-path';
import { useMapSelection } from '../use-live-map-params';

export function UnitActions({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { startRoute } = useMapSelection();
  return (
    <Group justify="center" align="flex-start" gap={0} wrap="nowrap">
      <RoundAction
        icon={History}
        label={t('units.action.history')}
        to={getHistoryPath(unit.id)}
      />
      {unit.phoneNumber && (
        <RoundAction
          icon={Phone}
          label={t('units.action.call')}
          to={`tel:${unit.phoneNumber}`}
        />
      )}
      <RoundAction
        icon={Route}
        label={t('units.action.route')}
        isDisabled={!unit.lastFix}
        onClick={startRoute}
      />
    </Group>
  );
}
