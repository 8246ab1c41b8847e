import {
  useRemoveTeamMutation,
  type Team,
} from '@crewlight/client-core/api/generated-api';
import { useMemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import { useTeamForm } from '@crewlight/client-core/teams/use-team-form';
import type { FlashListRef } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { useToast } from '../../components/overlays/toast-context';
import type { StackScreenProps } from '../../navigation/navigators';
import { MemberList } from './MemberList';

export function TeamEditorScreen({
  navigation,
  route,
}: StackScreenProps<'TeamEditor'>) {
  const { team } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [removeTeam] = useRemoveTeamMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const listRef = useRef<FlashListRef<string>>(null);
  const { form, nameRules, submit } = useTeamForm(team, ({ name }) => {
    showToast(t('teams.editor.saved', { name }));
    navigation.goBack();
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const choices = useMemberChoices(form.control, team?.id);

  async function handleSubmit() {
    await submit();
    if (form.getFieldState('name').invalid) {
      listRef.current?.scrollToOffset({ offset: 0, animated: true });
    }
  }

  async function deleteTeam({ id, name }: Team) {
    await removeTeam(id).unwrap();
    showToast(t('teams.removal.done', { name }));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(team ? 'teams.edit' : 'teams.create')}
        trailing={
          team && (
            <IconButton
              icon={Trash}
              label={t('teams.removal.action')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
      />
      <MemberList
        ref={listRef}
        choices={choices}
        header={
          <FormTextField
            control={form.control}
            name="name"
            rules={nameRules}
            label={t('teams.name')}
            icon={UsersRound}
            autoFocus={!team}
            returnKeyType="done"
          />
        }
      />
      <ScreenFooter>
        <ErrorLine message={errors.root?.message} />
        <Button
          label={t(
            team ? 'teams.editor.submitChanges' : 'teams.editor.submitNew',
          )}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
      {team && (
        <ConfirmationSheet
          isOpen={isConfirmingDeletion}
          title={t('teams.removal.title', { name: team.name })}
          description={t('teams.removal.description')}
          confirmLabel={t('teams.removal.action')}
          isDestructive
          onConfirm={() => deleteTeam(team)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={isDirty && !isSubmitting && !isConfirmingDeletion}
      />
    </Screen>
  );
}
