import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ConsoleCredentials } from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';
import { useLanguageErrorReset } from '../forms/use-language-error-reset';

export type SignInValues = ConsoleCredentials;

interface SignInFormOptions {
  defaultValues?: Partial<SignInValues>;
  /** A rejection appears as the form's error. */
  onSubmit: (values: SignInValues) => Promise<unknown>;
}

export function useSignInForm({ defaultValues, onSubmit }: SignInFormOptions) {
  const { t } = useTranslation();
  const form = useForm<SignInValues>({
    defaultValues: {
      login: '',
      password: '',
      remember: true,
      ...defaultValues,
    },
  });
  useLanguageErrorReset(form);
  const rules = {
    login: createTextRules(t, constraints.Credentials.login),
    password: createTextRules(t, constraints.Credentials.password, {
      isTrimmed: false,
    }),
  };
  return { form, rules, submit: createSubmitHandler(form, t, onSubmit) };
}
