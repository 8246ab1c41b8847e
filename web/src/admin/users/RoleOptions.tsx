import { getRoleOptions } from '@crewlight/client-core/admin/roles';
import { Radio, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../../components/TwoLineText';
import classes from '../OptionCard.module.css';

/** The children of a Radio.Group whose value is a role. */
export function RoleOptions() {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      {getRoleOptions(t).map(({ value, label, description }) => (
        <label key={value} className={classes.card}>
          <Radio value={value} />
          <TwoLineText title={label} subtitle={description} isWrapped />
        </label>
      ))}
    </Stack>
  );
}
