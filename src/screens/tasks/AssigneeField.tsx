import type { Unit } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { useAssigneeSuggestions } from '@crewlight/client-core/tasks/use-assignee-suggestions';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { FieldLabel } from '../../components/inputs/FieldLabel';
import { UnitChoiceRow } from '../chat/UnitChoiceRow';
import { UnitPickerModal } from './UnitPickerModal';

/** With a target, lists the employees who can be there soonest. Any other unit is one tap further. */
export function AssigneeField({ taskForm }: { taskForm: TaskForm }) {
  const { t } = useTranslation();
  const { form, targetPoint, unitId, setUnitId } = taskForm;
  const { errors } = useFormState({ control: form.control });
  const { suggestions, caption } = useAssigneeSuggestions(targetPoint);
  const [isPicking, setIsPicking] = useState(false);
  useUnitCountQuery();
  const isSuggested = suggestions.some(
    suggestion => suggestion.unitId === unitId,
  );
  const hasChoices = unitId !== null || suggestions.length > 0;
  const selectUnit = (unit: Unit) => setUnitId(unit.id);

  return (
    <View style={styles.field}>
      <FieldLabel label={t('tasks.editor.assigneeLabel')} />
      <ErrorLine message={errors.unitId?.message} />
      <RowGroup dividerInset={spacing.lg} footnote={caption}>
        {unitId !== null && !isSuggested && (
          <UnitChoiceRow
            unitId={unitId}
            role="radio"
            isSelected
            onPress={selectUnit}
          />
        )}
        {suggestions.map(suggestion => (
          <UnitChoiceRow
            key={suggestion.unitId}
            unitId={suggestion.unitId}
            role="radio"
            isSelected={suggestion.unitId === unitId}
            description={joinDetails(
              suggestion.distanceText,
              suggestion.workloadText,
            )}
            detail={suggestion.durationText}
            onPress={selectUnit}
          />
        ))}
        <Row
          title={t(
            hasChoices
              ? 'tasks.editor.chooseOtherAssignee'
              : 'tasks.editor.chooseAssignee',
          )}
          icon={Users}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <UnitPickerModal
          title={t('tasks.editor.assigneeLabel')}
          searchPlaceholder={t('tasks.editor.searchAssignees')}
          isSelected={unit => unit.id === unitId}
          onSelect={selectUnit}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
