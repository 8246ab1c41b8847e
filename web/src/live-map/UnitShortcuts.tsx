import type { Unit } from '@crewlight/client-core/api/generated-api';
import { ActionIcon, Group, Tooltip } from '@mantine/core';
import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { UnitMessageShortcut } from '../chat/UnitMessageShortcut';
import { getHistoryPath } from '../history/history-path';

/** The icon buttons at the end of a unit's row. */
export function UnitShortcuts({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  return (
    <Group gap={6} wrap="nowrap" justify="flex-end">
      <Tooltip label={t('units.action.history')}>
        <ActionIcon
          component={Link}
          to={getHistoryPath(unit.id)}
          size={36}
          aria-label={t('units.action.historyOf', { name: unit.name })}
        >
          <History size={18} />
        </ActionIcon>
      </Tooltip>
      <UnitMessageShortcut unit={unit} />
    </Group>
  );
}
