import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useInviteUserMutation,
  type Invitation,
  type InvitationInput,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

export function useInvitationForm(onInvited: (invitation: Invitation) => void) {
  const { t } = useTranslation();
  const [inviteUser] = useInviteUserMutation();
  const form = useForm<InvitationInput>({
    defaultValues: { displayName: '', login: '', role: 'employee' },
  });
  const { displayName, login } = constraints.InvitationInput;

  const submit = createSubmitHandler(form, t, async values => {
    onInvited(await inviteUser(values).unwrap());
  });

  return {
    form,
    submit,
    rules: {
      displayName: createTextRules(t, displayName),
      login: createTextRules(t, login, {
        patternMessage: t('admin.invitation.loginPattern'),
      }),
    },
  };
}
