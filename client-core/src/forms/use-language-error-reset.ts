import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Clears a form's errors when the language changes, because each keeps the text with which it was raised. */
export function useLanguageErrorReset({
  clearErrors,
}: {
  clearErrors: () => void;
}): void {
  const { language } = useTranslation().i18n;
  useEffect(() => clearErrors(), [clearErrors, language]);
}
