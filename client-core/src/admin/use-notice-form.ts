import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateCompanySettingsMutation } from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

/** `currentText` is null while the company uses the standard notice. */
export function useNoticeForm(
  currentText: string | null,
  onPublished: () => void,
) {
  const { t } = useTranslation();
  const [updateSettings] = useUpdateCompanySettingsMutation();
  const standardText: string = t('privacy.notice.standardText');
  const form = useForm({
    defaultValues: { noticeText: currentText ?? standardText },
  });

  const submit = createSubmitHandler(form, t, async ({ noticeText }) => {
    // Null lets each employee read the standard text in their own language.
    await updateSettings({
      noticeText: noticeText.trim() === standardText ? null : noticeText,
    }).unwrap();
    onPublished();
  });

  return {
    form,
    submit,
    rules: {
      noticeText: createTextRules(
        t,
        constraints.CompanySettingsChanges.noticeText,
      ),
    },
    isStandardText: form.watch('noticeText') === standardText,
    restoreStandardText: () =>
      form.setValue('noticeText', standardText, {
        shouldDirty: true,
        shouldValidate: true,
      }),
  };
}
