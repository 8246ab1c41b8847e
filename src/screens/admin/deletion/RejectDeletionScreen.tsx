import { useRejectionForm } from '@crewlight/client-core/admin/use-rejection-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/display/Text';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useToast } from '../../../components/overlays/toast-context';
import type { StackScreenProps } from '../../../navigation/navigators';

export function RejectDeletionScreen({
  navigation,
  route,
}: StackScreenProps<'RejectDeletion'>) {
  const { requestId, subjectName } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { form, rules, submit } = useRejectionForm(requestId, () => {
    showToast(t('admin.deletion.reject.done'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('admin.deletion.reject.title')}
      control={form.control}
      submitLabel={t('admin.deletion.reject.title')}
      onSubmit={submit}
    >
      <Text color="textSecondary">
        {t('admin.deletion.reject.description', { name: subjectName })}
      </Text>
      <FormTextField
        control={form.control}
        name="note"
        rules={rules.note}
        label={t('admin.deletion.reject.reason')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
