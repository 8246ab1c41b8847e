import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useRenameUnitMutation,
  useUpdateUserMutation,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';

export interface RenameTarget {
  /** Renaming a user also renames their unit. */
  type: 'user' | 'unit';
  id: string;
  name: string;
}

const NAME_CONSTRAINTS = {
  user: constraints.UserChanges.displayName,
  unit: constraints.UnitChanges.name,
};

export function useRenameForm(target: RenameTarget, onRenamed: () => void) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const [renameUnit] = useRenameUnitMutation();
  const form = useForm({ defaultValues: { name: target.name } });

  const submit = createSubmitHandler(form, t, async ({ name }) => {
    const request =
      target.type === 'user'
        ? updateUser({ id: target.id, userChanges: { displayName: name } })
        : renameUnit({ id: target.id, unitChanges: { name } });
    await request.unwrap();
    onRenamed();
  });

  return {
    form,
    submit,
    rules: { name: createTextRules(t, NAME_CONSTRAINTS[target.type]) },
  };
}
