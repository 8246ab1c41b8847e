import { useMessageCounter } from '@crewlight/client-core/chat/use-composer';
import { useGroupMessageForm } from '@crewlight/client-core/chat/use-group-message-form';
import { useRecipientFilter } from '@crewlight/client-core/teams/use-recipient-filter';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { ChipRow } from '../../components/buttons/ChipRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { FormTextField } from '../../components/inputs/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { useToast } from '../../components/overlays/toast-context';
import { TeamFilterChip } from '../../components/units/TeamFilterChip';
import type { StackScreenProps } from '../../navigation/navigators';
import { UnitChoiceList } from './UnitChoiceList';

export function GroupMessageScreen({
  navigation,
}: StackScreenProps<'GroupMessage'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [teamId, setTeamId] = useState<string | null>(null);
  const filter = useRecipientFilter(teamId);
  const {
    form,
    textRules,
    selectedUnitIds,
    selectionErrorMessage,
    setUnitsSelected,
    submit,
  } = useGroupMessageForm(({ recipientCount }) => {
    showToast(t('chat.group.sent', { count: recipientCount }));
    navigation.goBack();
  });
  const { errors, isSubmitting } = form.formState;
  const text = useWatch({ control: form.control, name: 'text' });
  const counterText = useMessageCounter(text);
  const selection = new Set(selectedUnitIds);

  function renderSelectionChip(label: string, chipUnitIds: string[]) {
    const isSelected = chipUnitIds.every(unitId => selection.has(unitId));
    return (
      chipUnitIds.length > 0 && (
        <Chip
          label={label}
          isSelected={isSelected}
          onPress={() => setUnitsSelected(chipUnitIds, !isSelected)}
        />
      )
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('chat.group.title')} />
      <UnitChoiceList
        role="checkbox"
        unitIds={filter.unitIds}
        selectedUnitIds={selectedUnitIds}
        onPress={({ id }) => setUnitsSelected([id], !selection.has(id))}
        searchText={filter.searchText}
        searchPlaceholder={t('chat.search')}
        onSearchTextChange={filter.setSearchText}
        emptyState={
          filter.isTeamEmpty ? (
            <EmptyState icon={UsersRound} title={t('teams.recipients.empty')} />
          ) : undefined
        }
      >
        <ChipRow>
          <TeamFilterChip value={teamId} onChange={setTeamId} />
          {renderSelectionChip(filter.selectAllLabel, filter.unitIds)}
          {renderSelectionChip(
            t('chat.group.selectOnShift', {
              total: filter.onShiftUnitIds.length,
            }),
            filter.onShiftUnitIds,
          )}
        </ChipRow>
      </UnitChoiceList>
      <ScreenFooter>
        <FormTextField
          control={form.control}
          name="text"
          rules={textRules}
          label={t('chat.composer.label')}
          isLabelInline
          hint={counterText ?? t('chat.group.privacy')}
          multiline
          numberOfLines={4}
        />
        <ErrorLine message={selectionErrorMessage ?? errors.root?.message} />
        <Button
          label={
            selection.size > 0
              ? t('chat.group.send', { count: selection.size })
              : t('chat.composer.send')
          }
          icon={SendHorizontal}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedChanges={text !== '' && !isSubmitting} />
    </Screen>
  );
}
