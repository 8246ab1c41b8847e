import {
  useRenameForm,
  type RenameTarget,
} from '@crewlight/client-core/admin/use-rename-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../components/form/FormDialog';
import { TextField } from '../components/form/TextField';

interface RenameDialogProps {
  target: RenameTarget;
  onClose: () => void;
}

export function RenameDialog({ target, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const { form, rules, submit } = useRenameForm(target, onClose);
  return (
    <FormDialog
      title={t('admin.rename')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        rules={rules.name}
        label={t('admin.name')}
        autoComplete="off"
        data-autofocus
      />
    </FormDialog>
  );
}
