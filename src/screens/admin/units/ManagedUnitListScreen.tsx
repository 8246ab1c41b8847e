import { searchUnits } from '@crewlight/client-core/admin/list-search';
import {
  useListUnitsQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { formatUnitIdentifier } from '@crewlight/client-core/units/unit-identifier';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Avatar } from '../../../components/display/Avatar';
import { Row } from '../../../components/display/Row';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { SOURCE_ICONS } from '../../../constants/unit-icons';
import type { StackScreenProps } from '../../../navigation/navigators';
import { SearchableList } from '../SearchableList';

export function ManagedUnitListScreen({
  navigation,
}: StackScreenProps<'ManagedUnitList'>) {
  const { t } = useTranslation();
  const query = useListUnitsQuery();
  const addAction = {
    icon: Plus,
    label: t('admin.add.title'),
    onPress: () => navigation.navigate('AddUnit'),
  };

  function renderUnit(unit: Unit) {
    return (
      <Row
        leading={
          <Avatar
            name={unit.name}
            icon={unit.source === 'app' ? undefined : SOURCE_ICONS[unit.source]}
          />
        }
        title={unit.name}
        subtitle={joinDetails(
          t(`admin.units.source.${unit.source}`),
          formatUnitIdentifier(unit),
        )}
        onPress={() => navigation.navigate('ManageUnit', { unitId: unit.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('admin.units.title')}
        trailing={<IconButton {...addAction} />}
      />
      <QueryContent query={query}>
        {units =>
          units.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title={t('units.empty.title')}
              description={t('units.empty.adminHint')}
              action={addAction}
            />
          ) : (
            <SearchableList
              items={units}
              placeholder={t('admin.units.search')}
              searchItems={searchUnits}
              getKey={unit => unit.id}
              onRefresh={query.refetch}
              renderItem={renderUnit}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
