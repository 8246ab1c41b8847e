import { getUnavailableReason } from '@crewlight/client-core/chat/unit-recipient';
import { joinDetails } from '@crewlight/client-core/format/text';
import {
  useAssigneeSuggestions,
  type AssigneeSuggestionView,
} from '@crewlight/client-core/tasks/use-assignee-suggestions';
import type { TaskForm } from '@crewlight/client-core/tasks/use-task-form';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { SimpleGrid, Stack, Text, UnstyledButton } from '@mantine/core';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TwoLineText } from '../../components/TwoLineText';
import { UnitPicker } from '../../units/UnitPicker';
import classes from './TaskEditor.module.css';

interface SuggestionButtonProps {
  suggestion: AssigneeSuggestionView;
  isSelected: boolean;
  onSelect: (unitId: string) => void;
}

function SuggestionButton({
  suggestion,
  isSelected,
  onSelect,
}: SuggestionButtonProps) {
  const { unitId, durationText, distanceText, workloadText } = suggestion;
  const unit = useUnit(unitId);
  return (
    unit && (
      <UnstyledButton
        className={classes.suggestion}
        aria-pressed={isSelected}
        onClick={() => onSelect(unitId)}
      >
        <TwoLineText
          title={unit.name}
          subtitle={joinDetails(durationText ?? distanceText, workloadText)}
          isWrapped
        />
      </UnstyledButton>
    )
  );
}

/** With a target, also offers the employees who can be there soonest. */
export function AssigneeField({ taskForm }: { taskForm: TaskForm }) {
  const { t } = useTranslation();
  const { form, targetPoint, unitId, setUnitId } = taskForm;
  const { errors } = useFormState({ control: form.control });
  const { suggestions, caption } = useAssigneeSuggestions(targetPoint);
  const assignee = useUnit(unitId);
  return (
    <Stack gap="sm">
      <UnitPicker
        label={t('tasks.editor.assigneeLabel')}
        value={assignee}
        error={errors.unitId?.message}
        isSelectable={unit => getUnavailableReason(unit) === null}
        onChange={setUnitId}
      />
      <Text size="xs" c="dimmed" role="status">
        {caption}
      </Text>
      <SimpleGrid cols={2} spacing={6}>
        {suggestions.map(suggestion => (
          <SuggestionButton
            key={suggestion.unitId}
            suggestion={suggestion}
            isSelected={suggestion.unitId === unitId}
            onSelect={setUnitId}
          />
        ))}
      </SimpleGrid>
    </Stack>
  );
}
