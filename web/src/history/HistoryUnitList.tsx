import { EMPTY_UNIT_FILTER } from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitIds,
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Flex, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../components/QueryView';
import { VirtualListbox } from '../components/VirtualListbox';
import { NoUnitsState } from '../units/NoUnitsState';
import { UnitSummary } from '../units/UnitSummary';

const ROW_HEIGHT_PX = 60;

function UnitOption({ unitId }: { unitId: string }) {
  const unit = useUnit(unitId);
  return <Flex h={ROW_HEIGHT_PX}>{unit && <UnitSummary unit={unit} />}</Flex>;
}

/** Takes the timeline's area until a unit is chosen. */
export function HistoryUnitList({
  onSelect,
}: {
  onSelect: (unitId: string) => void;
}) {
  const { t } = useTranslation();
  const query = useUnitCountQuery();
  const unitIds = useFilteredUnitIds(EMPTY_UNIT_FILTER);
  const title = t('webConsole.history.chooseUnit');
  return (
    <QueryView query={{ ...query, currentData: query.data }}>
      {unitCount =>
        unitCount === 0 ? (
          <NoUnitsState />
        ) : (
          <>
            <Title order={2} px="lg" pb="sm">
              {title}
            </Title>
            <VirtualListbox
              label={title}
              items={unitIds}
              getKey={String}
              estimatedRowHeight={ROW_HEIGHT_PX}
              selectedIndex={-1}
              onSelect={onSelect}
              renderItem={unitId => <UnitOption unitId={unitId} />}
            />
          </>
        )
      }
    </QueryView>
  );
}
