import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useActivateAccountMutation,
  type ActivationInput,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';
import { useLanguageErrorReset } from '../forms/use-language-error-reset';
import type { SignInValues } from './use-sign-in-form';

interface ActivationValues extends ActivationInput {
  remember: boolean;
}

interface ActivationFormOptions {
  /** Signs the activated user in. A rejection appears as the form's error. */
  onActivated: (values: SignInValues) => Promise<unknown>;
}

export function useActivationForm({ onActivated }: ActivationFormOptions) {
  const { t } = useTranslation();
  const [activateAccount] = useActivateAccountMutation();
  // A code works once, so a retry after a failed sign-in must not send it again.
  const loginsByUsedCode = useRef(new Map<string, string>());
  const form = useForm<ActivationValues>({
    defaultValues: { activationCode: '', password: '', remember: true },
  });
  useLanguageErrorReset(form);
  const { activationCode, password } = constraints.ActivationInput;

  const submit = createSubmitHandler(
    form,
    t,
    async ({ remember, ...input }) => {
      const login =
        loginsByUsedCode.current.get(input.activationCode) ??
        (await activateAccount(input).unwrap()).user.login;
      loginsByUsedCode.current.set(input.activationCode, login);
      await onActivated({ login, password: input.password, remember });
    },
  );

  return {
    form,
    submit,
    rules: {
      activationCode: createTextRules(t, activationCode),
      password: createTextRules(t, password, { isTrimmed: false }),
    },
    passwordHint: t('auth.passwordHint', { limit: password.minLength }),
  };
}
