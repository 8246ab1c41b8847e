import { useNoticeForm } from '@crewlight/client-core/admin/use-notice-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Text } from '../../../components/display/Text';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useToast } from '../../../components/overlays/toast-context';
import type { StackScreenProps } from '../../../navigation/navigators';

export function NoticeEditorScreen({
  navigation,
  route,
}: StackScreenProps<'NoticeEditor'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { form, rules, isStandardText, restoreStandardText, submit } =
    useNoticeForm(route.params.noticeText, () => {
      showToast(t('admin.company.notice.done'));
      navigation.goBack();
    });
  return (
    <FormScreen
      title={t('privacy.notice.title')}
      control={form.control}
      submitLabel={t('admin.company.notice.submit')}
      onSubmit={submit}
    >
      <Text color="textSecondary">{t('admin.company.notice.description')}</Text>
      <FormTextField
        control={form.control}
        name="noticeText"
        rules={rules.noticeText}
        label={t('admin.company.notice.text')}
        multiline
      />
      {!isStandardText && (
        <Button
          label={t('admin.company.notice.restore')}
          variant="text"
          size="small"
          onPress={restoreStandardText}
        />
      )}
    </FormScreen>
  );
}
