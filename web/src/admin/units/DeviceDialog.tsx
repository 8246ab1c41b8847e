import {
  useDeviceForm,
  type DeviceSource,
} from '@crewlight/client-core/admin/use-device-form';
import { Hash, Info, Phone, Tag } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/FormDialog';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { showSuccessToast } from '../../components/toasts';

interface DeviceDialogProps {
  source: DeviceSource;
  onClose: () => void;
}

export function DeviceDialog({ source, onClose }: DeviceDialogProps) {
  const { t } = useTranslation();
  const { form, rules, identifierName, kindOptions, submit } = useDeviceForm(
    source,
    ({ name }) => {
      showSuccessToast(t('admin.units.added', { name }));
      onClose();
    },
  );
  const { control } = form;
  return (
    <FormDialog
      title={t(`admin.add.${source}.title`)}
      control={control}
      submitLabel={t(`admin.units.${source}.submit`)}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        rules={rules.name}
        label={t('admin.name')}
        leftSection={<Tag size={18} />}
        autoComplete="off"
        data-autofocus
      />
      <TextField
        control={control}
        name={identifierName}
        rules={rules.identifier}
        type={source === 'tracker' ? 'text' : 'tel'}
        label={t(`admin.units.${source}.identifier`)}
        description={t(`admin.units.${source}.identifierHint`)}
        leftSection={
          source === 'tracker' ? <Hash size={18} /> : <Phone size={18} />
        }
        autoComplete="off"
        spellCheck={false}
      />
      <SelectField
        control={control}
        name="kind"
        label={t('admin.units.kind')}
        data={kindOptions}
      />
      <Notice
        icon={Info}
        color="gray"
        message={t(`admin.units.${source}.disclosure`)}
      />
    </FormDialog>
  );
}
