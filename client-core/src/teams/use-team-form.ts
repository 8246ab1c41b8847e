import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  useCreateTeamMutation,
  useUpdateTeamMutation,
  type Team,
  type TeamInput,
} from '../api/generated-api';
import { constraints } from '../api/generated-constraints';
import { createTextRules } from '../forms/field-rules';
import { createSubmitHandler } from '../forms/submit-handler';
import type { TeamWithMembers } from './team-members';

/** An existing team's values when its editor opened. */
export interface EditedTeam extends TeamInput {
  id: string;
}

export function toEditedTeam({
  id,
  name,
  members,
}: TeamWithMembers): EditedTeam {
  return { id, name, unitIds: members.map(unit => unit.id) };
}

/** Creates a team when `team` is undefined. */
export function useTeamForm(
  team: EditedTeam | undefined,
  onSaved: (team: Team) => void,
) {
  const { t } = useTranslation();
  const [createTeam] = useCreateTeamMutation();
  const [updateTeam] = useUpdateTeamMutation();
  const form = useForm<TeamInput>({
    defaultValues: { name: team?.name ?? '', unitIds: team?.unitIds ?? [] },
  });

  const submit = createSubmitHandler(form, t, async values => {
    // A rename alone must not undo another admin's change to the members.
    const hasSameMembers = shallowEqual(
      values.unitIds,
      form.formState.defaultValues?.unitIds,
    );
    const teamChanges = hasSameMembers ? { name: values.name } : values;
    const request = team
      ? updateTeam({ id: team.id, teamChanges })
      : createTeam(values);
    onSaved(await request.unwrap());
  });

  return {
    form,
    submit,
    nameRules: createTextRules(t, constraints.TeamInput.name),
  };
}
