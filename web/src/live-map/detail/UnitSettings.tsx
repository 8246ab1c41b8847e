import type { Unit } from '@crewlight/client-core/api/generated-api';
import { Anchor, Group, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DriverDialog } from '../../admin/drivers/DriverDialog';
import { RenameDialog } from '../../admin/RenameDialog';
import { SectionHeader } from '../../components/SectionHeader';
import { TwoLineText } from '../../components/TwoLineText';
import { useUrlDialog } from '../../hooks/use-url-dialog';

interface SettingRowProps {
  label: string;
  value: string;
  action?: { label: string; onClick: () => void };
}

function SettingRow({ label, value, action }: SettingRowProps) {
  return (
    <Group wrap="nowrap">
      <TwoLineText title={value} subtitle={label} />
      {action && (
        <Anchor
          component="button"
          size="xs"
          fw={600}
          py="sm"
          flex="none"
          onClick={action.onClick}
        >
          {action.label}
        </Anchor>
      )}
    </Group>
  );
}

/** The unit's identifier, and the settings that a manager can change: its name and driver. */
export function UnitSettings({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { dialogName, openDialog, closeDialog } = useUrlDialog<
    'rename' | 'driver'
  >();
  const { id, name, driver, deviceId, phoneNumber } = unit;
  return (
    <Stack gap="sm">
      <SectionHeader title={t('units.details')} />
      <SettingRow
        label={t('admin.name')}
        value={name}
        action={{
          label: t('admin.rename'),
          onClick: () => openDialog('rename'),
        }}
      />
      {unit.kind === 'vehicle' && (
        <SettingRow
          label={t('tasks.driver.title')}
          value={driver?.displayName ?? t('chat.unavailableShort.noDriver')}
          action={{
            label: t(driver ? 'tasks.driver.change' : 'tasks.driver.assign'),
            onClick: () => openDialog('driver'),
          }}
        />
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
          value={phoneNumber}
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
