import { useNoticeForm } from '@crewlight/client-core/admin/use-notice-form';
import { Button, Text } from '@mantine/core';
import { RotateCcw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/FormDialog';
import { TextareaField } from '../../components/form/TextareaField';
import { showSuccessToast } from '../../components/toasts';

interface NoticeDialogProps {
  noticeText: string | null;
  onClose: () => void;
}

export function NoticeDialog({ noticeText, onClose }: NoticeDialogProps) {
  const { t } = useTranslation();
  const { form, rules, isStandardText, restoreStandardText, submit } =
    useNoticeForm(noticeText, () => {
      showSuccessToast(t('admin.company.notice.done'));
      onClose();
    });
  return (
    <FormDialog
      title={t('privacy.notice.title')}
      width={640}
      control={form.control}
      submitLabel={t('admin.company.notice.submit')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t('admin.company.notice.description')}
      </Text>
      <TextareaField
        control={form.control}
        name="noticeText"
        rules={rules.noticeText}
        label={t('admin.company.notice.text')}
        minRows={12}
        maxRows={18}
        data-autofocus
      />
      {!isStandardText && (
        <Button
          variant="light"
          size="xs"
          w="fit-content"
          leftSection={<RotateCcw size={14} />}
          onClick={restoreStandardText}
        >
          {t('admin.company.notice.restore')}
        </Button>
      )}
    </FormDialog>
  );
}
