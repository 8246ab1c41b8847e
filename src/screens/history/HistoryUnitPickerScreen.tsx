import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnitBrowser } from '../../components/units/UnitBrowser';
import type { StackScreenProps } from '../../navigation/navigators';

export function HistoryUnitPickerScreen({
  navigation,
}: StackScreenProps<'HistoryUnitPicker'>) {
  const { t } = useTranslation();
  // Merging the parameters keeps History's range.
  const showUnit = useCallback(
    (unitId: string) =>
      navigation.popTo('History', { unitId }, { merge: true }),
    [navigation],
  );
  return (
    <Screen>
      <ScreenHeader title={t('history.chooseUnit')} />
      <UnitBrowser onUnitPress={showUnit} />
    </Screen>
  );
}
