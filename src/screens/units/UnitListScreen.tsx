import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { UnitBrowser } from '../../components/units/UnitBrowser';
import { useOpenUnitDetail } from '../../components/units/use-open-unit-detail';

export function UnitListScreen() {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { data: unitCount } = useUnitCountQuery();
  const openUnitDetail = useOpenUnitDetail();
  return (
    <Screen>
      <TabHeader
        title={t('units.title')}
        detail={unitCount ? formatInteger(unitCount) : undefined}
      />
      <UnitBrowser onUnitPress={openUnitDetail} />
    </Screen>
  );
}
