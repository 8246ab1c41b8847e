import {
  listTimeZones,
  searchTimeZones,
  type TimeZoneOption,
} from '@crewlight/client-core/admin/time-zones';
import { useUpdateCompanySettingsMutation } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/inputs/OptionRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import type { StackScreenProps } from '../../../navigation/navigators';
import { SearchableList } from '../SearchableList';

export function TimeZoneScreen({ navigation }: StackScreenProps<'TimeZone'>) {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const [updateSettings] = useUpdateCompanySettingsMutation();
  const [proposedZone, setProposedZone] = useState<TimeZoneOption | null>(null);
  const zones = useMemo(() => listTimeZones(timeZone), [timeZone]);

  function handleSelect(zone: TimeZoneOption) {
    if (zone.name === timeZone) {
      navigation.goBack();
    } else {
      setProposedZone(zone);
    }
  }

  async function handleConfirm() {
    await updateSettings({ timeZone: proposedZone?.name }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('admin.company.timeZone.title')} />
      <SearchableList
        items={zones}
        placeholder={t('admin.company.timeZone.search')}
        searchItems={searchTimeZones}
        getKey={zone => zone.name}
        renderItem={zone => (
          <OptionRow
            option={{ value: zone, label: zone.city, description: zone.offset }}
            isSelected={zone.name === timeZone}
            onSelect={handleSelect}
          />
        )}
      />
      <ConfirmationSheet
        isOpen={proposedZone !== null}
        title={t('admin.company.timeZone.confirmTitle', {
          city: proposedZone?.city ?? '',
        })}
        description={t('admin.company.timeZone.description')}
        confirmLabel={t('admin.company.timeZone.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setProposedZone(null)}
      />
    </Screen>
  );
}
