import {
  getTimeZoneCity,
  listTimeZones,
} from '@crewlight/client-core/admin/time-zones';
import { useUpdateCompanySettingsMutation } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { Select } from '@mantine/core';
import { Clock } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SettingsRow } from '../../components/SettingsSection';

export function TimeZoneRow({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const [updateSettings] = useUpdateCompanySettingsMutation();
  const [proposedZone, setProposedZone] = useState<string | null>(null);
  const options = useMemo(
    () =>
      listTimeZones(timeZone).map(({ name, city, offset }) => ({
        value: name,
        label: joinDetails(city, offset),
      })),
    [timeZone],
  );
  return (
    <SettingsRow
      icon={Clock}
      title={t('admin.company.timeZone.title')}
      description={t('admin.company.timeZone.description')}
    >
      <Select
        w={240}
        aria-label={t('admin.company.timeZone.title')}
        placeholder={t('admin.company.timeZone.search')}
        nothingFoundMessage={t('admin.noMatches.title')}
        searchable
        comboboxProps={{ keepMounted: false }}
        data={options}
        value={proposedZone ?? timeZone}
        onFocus={event => event.currentTarget.select()}
        onChange={setProposedZone}
      />
      {proposedZone && (
        <ConfirmDialog
          title={t('admin.company.timeZone.confirmTitle', {
            city: getTimeZoneCity(proposedZone),
          })}
          description={t('admin.company.timeZone.description')}
          confirmLabel={t('admin.company.timeZone.confirm')}
          onConfirm={() => updateSettings({ timeZone: proposedZone }).unwrap()}
          onClose={() => setProposedZone(null)}
        />
      )}
    </SettingsRow>
  );
}
