import { useMessageCounter } from '@crewlight/client-core/chat/use-composer';
import { useGroupMessageForm } from '@crewlight/client-core/chat/use-group-message-form';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../components/form/FormDialog';
import { FormError } from '../components/form/FormError';
import { TextareaField } from '../components/form/TextareaField';
import { showSuccessToast } from '../components/toasts';
import { RecipientChecklist } from './RecipientChecklist';

export function GroupMessageDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const {
    form,
    textRules,
    selectedUnitIds,
    selectionErrorMessage,
    setUnitsSelected,
    submit,
  } = useGroupMessageForm(({ recipientCount }) => {
    showSuccessToast(t('chat.group.sent', { count: recipientCount }));
    onClose();
  });
  const counterText = useMessageCounter(
    useWatch({ control: form.control, name: 'text' }),
  );
  const count = selectedUnitIds.length;
  return (
    <FormDialog
      title={t('chat.group.title')}
      width={560}
      control={form.control}
      submitLabel={
        count > 0 ? t('chat.group.send', { count }) : t('chat.composer.send')
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <RecipientChecklist
        selectedUnitIds={selectedUnitIds}
        onSelectionChange={setUnitsSelected}
      />
      <FormError message={selectionErrorMessage} />
      <TextareaField
        control={form.control}
        name="text"
        rules={textRules}
        label={t('chat.composer.label')}
        description={counterText ?? t('chat.group.privacy')}
      />
    </FormDialog>
  );
}
