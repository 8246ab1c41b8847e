import type { Unit } from '@crewlight/client-core/api/generated-api';
import { hasAppUser } from '@crewlight/client-core/chat/unit-recipient';
import { useVehicleDriver } from '@crewlight/client-core/tasks/use-vehicle-driver';
import { spacing } from '@crewlight/client-core/theme/tokens';
import History from 'lucide-react-native/icons/history';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { SectionHeader } from '../../components/display/SectionHeader';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Sheet } from '../../components/overlays/Sheet';
import { UnitPickerModal } from './UnitPickerModal';

function VehicleDriver({ unit: { id, name, driver } }: { unit: Unit }) {
  const { t } = useTranslation();
  const {
    currentPeriodLabel,
    endedAssignments,
    isSaving,
    errorMessage,
    changeDriver,
  } = useVehicleDriver(id);
  const [openOverlay, setOpenOverlay] = useState<'picker' | 'history' | null>(
    null,
  );
  const closeOverlay = () => setOpenOverlay(null);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('tasks.driver.title')} />
      <RowGroup
        dividerInset={spacing.lg}
        footnote={t('tasks.driver.disclosure')}
      >
        {driver && (
          <Row
            title={driver.displayName}
            subtitle={currentPeriodLabel}
            leading={<Avatar name={driver.displayName} size={40} />}
          />
        )}
        <Row
          title={t(driver ? 'tasks.driver.replace' : 'tasks.driver.assign')}
          icon={UserPlus}
          isLoading={isSaving}
          onPress={() => setOpenOverlay('picker')}
        />
        {endedAssignments.length > 0 && (
          <Row
            title={t('tasks.driver.previous')}
            icon={History}
            onPress={() => setOpenOverlay('history')}
          />
        )}
        {driver && (
          <Row
            title={t('tasks.driver.unassign')}
            icon={UserMinus}
            hasChevron={false}
            onPress={() => changeDriver(null)}
          />
        )}
      </RowGroup>
      <ErrorLine message={errorMessage} />
      {openOverlay === 'picker' && (
        <UnitPickerModal
          title={t('tasks.driver.pickerTitle', { vehicle: name })}
          searchPlaceholder={t('chat.search')}
          isListed={hasAppUser}
          isSelected={({ userId }) => userId === driver?.userId}
          onSelect={({ userId }) => changeDriver(userId)}
          onClose={closeOverlay}
        />
      )}
      <Sheet
        isOpen={openOverlay === 'history'}
        onClose={closeOverlay}
        title={t('tasks.driver.previous')}
        subtitle={name}
        isFullWidth
      >
        <View>
          {endedAssignments.map(assignment => (
            <Row
              key={assignment.id}
              title={assignment.driverName}
              subtitle={assignment.periodLabel}
              leading={<Avatar name={assignment.driverName} size={40} />}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

/** Renders nothing unless `unit` is a vehicle in service. */
export function UnitDriverSection({ unit }: { unit: Unit }) {
  return unit.kind === 'vehicle' && unit.archivedAt === null ? (
    <VehicleDriver unit={unit} />
  ) : null;
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
