import {
  useListTeamsQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { formatPhoneNumber } from '@crewlight/client-core/units/unit-identifier';
import { Anchor, Group, Stack } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverDialog } from '../../admin/drivers/DriverDialog';
import { RenameDialog } from '../../admin/RenameDialog';
import { SectionHeader } from '../../components/SectionHeader';
import { TwoLineText } from '../../components/TwoLineText';
import { useUrlDialog } from '../../hooks/use-url-dialog';

function TextButton({
  label,
  onClick,
}: {
  label: string;
  onClick: () => void;
}) {
  return (
    <Anchor
      component="button"
      size="xs"
      fw={600}
      py="xs"
      flex="none"
      onClick={onClick}
    >
      {label}
    </Anchor>
  );
}

function SettingRow({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value: string }>) {
  return (
    <Group wrap="nowrap">
      <TwoLineText title={value} subtitle={label} />
      {children}
    </Group>
  );
}

/** The unit's team and identifier, and the settings that a manager can change: its name and driver. */
export function UnitSettings({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useUrlDialog<
    'rename' | 'driver'
  >();
  const { id, name, driver, teamId, deviceId, phoneNumber } = unit;
  const team = useListTeamsQuery().data?.find(
    candidate => candidate.id === teamId,
  );
  const teamName = teamId ? team?.name : t('units.noTeam');
  return (
    <Stack gap="sm">
      <SectionHeader title={t('units.details')}>
        <TextButton
          label={t('admin.rename')}
          onClick={() => openDialog('rename')}
        />
      </SectionHeader>
      {unit.kind === 'vehicle' && (
        <SettingRow
          label={t('tasks.driver.title')}
          value={driver?.displayName ?? t('chat.unavailableShort.noDriver')}
        >
          <TextButton
            label={t(driver ? 'tasks.driver.change' : 'tasks.driver.assign')}
            onClick={() => openDialog('driver')}
          />
        </SettingRow>
      )}
      {teamName && (
        <SettingRow label={t('teams.filter.label')} value={teamName} />
      )}
      {deviceId && (
        <SettingRow
          label={t('admin.units.tracker.identifier')}
          value={deviceId}
        />
      )}
      {phoneNumber && (
        <SettingRow
          label={t('admin.units.network.identifier')}
          value={formatPhoneNumber(phoneNumber)}
        />
      )}
      {dialogName === 'rename' && (
        <RenameDialog
          target={{ type: 'unit', id, name }}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'driver' && (
        <DriverDialog vehicle={unit} onClose={closeDialog} />
      )}
    </Stack>
  );
}
