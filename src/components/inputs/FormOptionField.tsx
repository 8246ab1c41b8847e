import { spacing } from '@crewlight/client-core/theme/tokens';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { RowGroup } from '../display/RowGroup';
import { OptionRow, type Option } from './OptionRow';

interface FormOptionFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
  label: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

/** A group of radio buttons bound to a react-hook-form field. */
export function FormOptionField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ control, name, label, options }: FormOptionFieldProps<Values, Name>) {
  const { field } = useController({ control, name });
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup title={label} dividerInset={spacing.lg}>
        {options.map(option => (
          <OptionRow
            key={option.label}
            option={option}
            isSelected={option.value === field.value}
            onSelect={field.onChange}
          />
        ))}
      </RowGroup>
    </View>
  );
}
