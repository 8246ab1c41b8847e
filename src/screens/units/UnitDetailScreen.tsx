import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnitDetailQuery } from '@crewlight/client-core/units/use-units';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StaleDataNotice } from '../../components/feedback/StaleDataNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { MapCanvasHandle } from '../../components/map/MapCanvas';
import { MapHeaderScroll } from '../../components/map/MapHeaderScroll';
import { MapTopBar } from '../../components/map/MapTopBar';
import type { StackScreenProps } from '../../navigation/navigators';
import { UnitDriverSection } from '../tasks/UnitDriverSection';
import { UnitTaskSection } from '../tasks/UnitTaskSection';
import { LocateNowCard } from './LocateNowCard';
import { TodaySection } from './TodaySection';
import { UnitActions } from './UnitActions';
import { getUnitAreaPoints, UnitMap } from './UnitMap';
import { UnitOverview } from './UnitOverview';

function UnitSections({ unit }: { unit: Unit }) {
  const isActive = unit.archivedAt === null;
  return (
    <>
      <UnitOverview unit={unit} />
      {isActive && unit.source === 'network' && <LocateNowCard unit={unit} />}
      <UnitActions unit={unit} />
      {unit.lastFix && <TodaySection unitId={unit.id} />}
      <UnitTaskSection unit={unit} />
      <UnitDriverSection unit={unit} />
    </>
  );
}

export function UnitDetailScreen({
  route,
  navigation,
}: StackScreenProps<'UnitDetail'>) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const { role } = useSession().user;
  const mapRef = useRef<MapCanvasHandle>(null);
  const query = useUnitDetailQuery(unitId);
  const unit = query.data;

  function openUnitEditor({ id, name }: Unit) {
    if (role === 'admin') {
      navigation.navigate('ManageUnit', { unitId: id });
    } else {
      navigation.navigate('Rename', { type: 'unit', id, name });
    }
  }

  const editButton = unit?.archivedAt === null && (
    <IconButton
      icon={Pencil}
      label={t(role === 'admin' ? 'common.edit' : 'admin.rename')}
      variant={unit.lastFix ? 'floating' : 'plain'}
      onPress={() => openUnitEditor(unit)}
    />
  );

  if (!unit?.lastFix) {
    return (
      <Screen>
        <ScreenHeader title={t('units.detailTitle')} trailing={editButton} />
        <QueryContent query={query} skeleton={<CardSkeleton />}>
          {loadedUnit => (
            <ScrollContent
              onRefresh={query.refetch}
              contentContainerStyle={styles.sections}
            >
              <UnitSections unit={loadedUnit} />
            </ScrollContent>
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen isEdgeToEdge>
      <MapHeaderScroll
        title={unit.name}
        map={<UnitMap mapRef={mapRef} unit={unit} lastFix={unit.lastFix} />}
      >
        <StaleDataNotice query={query} />
        <UnitSections unit={unit} />
      </MapHeaderScroll>
      <MapTopBar>
        <View style={styles.buttons}>
          {editButton}
          <IconButton
            icon={LocateFixed}
            label={t('map.centerOnUnit', { name: unit.name })}
            variant="floating"
            onPress={() => mapRef.current?.fitPoints(getUnitAreaPoints(unit))}
          />
        </View>
      </MapTopBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
