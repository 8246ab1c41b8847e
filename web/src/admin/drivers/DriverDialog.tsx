import type { Unit } from '@crewlight/client-core/api/generated-api';
import { hasAppUser } from '@crewlight/client-core/chat/unit-recipient';
import { useVehicleDriver } from '@crewlight/client-core/tasks/use-vehicle-driver';
import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import { useMatchingUnitIds } from '@crewlight/client-core/units/use-matching-unit-ids';
import {
  useFilteredUnitsReader,
  useUnit,
} from '@crewlight/client-core/units/use-units';
import { Button, Divider, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { FormError } from '../../components/form/FormError';
import { NameCell } from '../../components/table/NameCell';
import { UnitPicker } from '../../units/UnitPicker';

interface DriverDialogProps {
  vehicle: Unit;
  onClose: () => void;
}

/** A choice is saved at once. */
export function DriverDialog({ vehicle, onClose }: DriverDialogProps) {
  const { t } = useTranslation();
  const {
    currentPeriodLabel,
    endedAssignments,
    isSaving,
    errorMessage,
    changeDriver,
  } = useVehicleDriver(vehicle.id);
  const readUnits = useFilteredUnitsReader();
  const [driverUnitId] = useMatchingUnitIds(
    '',
    unit => unit.userId === vehicle.driver?.userId,
  );
  const driverUnit = useUnit(driverUnitId);

  function assignDriver(unitId: string) {
    const unit = readUnits(EMPTY_UNIT_FILTER).find(({ id }) => id === unitId);
    if (unit?.userId) {
      void changeDriver(unit.userId);
    }
  }

  return (
    <Dialog
      title={t('tasks.driver.pickerTitle', { vehicle: vehicle.name })}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Text size="sm" c="dimmed">
          {t('tasks.driver.disclosure')}
        </Text>
        <Stack gap="xs">
          <UnitPicker
            label={t('tasks.driver.title')}
            placeholder={t('tasks.driver.choose')}
            searchPlaceholder={t('chat.search')}
            value={driverUnit}
            isSelectable={hasAppUser}
            onChange={assignDriver}
          />
          {currentPeriodLabel && (
            <Text size="xs" c="dimmed">
              {currentPeriodLabel}
            </Text>
          )}
        </Stack>
        <FormError message={errorMessage} />
        {endedAssignments.length > 0 && (
          <Divider labelPosition="left" label={t('tasks.driver.previous')} />
        )}
        {endedAssignments.map(({ id, driverName, periodLabel }) => (
          <NameCell key={id} name={driverName} detail={periodLabel} />
        ))}
        <Group justify="flex-end" gap="sm" mt="sm">
          {vehicle.driver && (
            <Button variant="default" onClick={() => void changeDriver(null)}>
              {t('tasks.driver.unassign')}
            </Button>
          )}
          <Button loading={isSaving} onClick={onClose}>
            {t('common.done')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
