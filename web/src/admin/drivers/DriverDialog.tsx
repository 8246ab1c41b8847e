import {
  useListUsersQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { hasAppUser } from '@crewlight/client-core/chat/unit-recipient';
import { useVehicleDriver } from '@crewlight/client-core/tasks/use-vehicle-driver';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Button, Divider, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { FormError } from '../../components/form/FormError';
import { QueryView } from '../../components/QueryView';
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
  const usersQuery = useListUsersQuery();
  const driverUnit = useUnit(
    usersQuery.data?.find(({ id }) => id === vehicle.driver?.userId)?.unitId,
  );

  function assignDriver(unitId: string) {
    const user = usersQuery.data?.find(
      candidate => candidate.unitId === unitId,
    );
    if (user) {
      void changeDriver(user.id);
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
          <QueryView
            query={usersQuery}
            isCompact
            skeleton={<Skeleton height={80} />}
          >
            {() => (
              <UnitPicker
                label={t('tasks.driver.title')}
                value={driverUnit}
                isSelectable={hasAppUser}
                onChange={assignDriver}
              />
            )}
          </QueryView>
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
