import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import type { StackScreenProps } from '../../../navigation/navigators';
import { UserSettings } from '../users/UserSettings';
import { DeviceSettings } from './DeviceSettings';

function UnitSettings({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  // The unit comes from the list, because a request for one unit is logged as a location view.
  const listQuery = useUnitCountQuery();
  const unit = useUnit(unitId);

  if (unit && unit.source !== 'app') {
    const { source } = unit;
    return (
      <QueryContent query={listQuery}>
        {() => <DeviceSettings unit={unit} source={source} />}
      </QueryContent>
    );
  }
  if (unit?.userId) {
    // A phone-app unit is renamed and removed together with its user.
    return <UserSettings userId={unit.userId} />;
  }
  if (listQuery.isFetching) {
    return <CardSkeleton />;
  }
  if (listQuery.error) {
    return <ErrorState error={listQuery.error} onRetry={listQuery.refetch} />;
  }
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('units.removed')}
      description={t('errors.unitRemoved')}
    />
  );
}

export function ManageUnitScreen({ route }: StackScreenProps<'ManageUnit'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('admin.units.detailTitle')} />
      <UnitSettings unitId={route.params.unitId} />
    </Screen>
  );
}
