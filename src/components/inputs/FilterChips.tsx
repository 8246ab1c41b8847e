import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';

interface FilterChipsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** The mutually exclusive filters above a screen's list. */
export function FilterChips<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: FilterChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup">
      {values.map(value => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
