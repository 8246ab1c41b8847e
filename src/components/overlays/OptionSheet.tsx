import { View } from 'react-native';
import { OptionRow, type Option } from '../inputs/OptionRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<
  SheetProps,
  'children' | 'isFullWidth'
> {
  options: readonly Option<Value>[];
  value: Value;
  /** The sheet closes after the selection. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps} isFullWidth>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={handleSelect}
          />
        ))}
      </View>
    </Sheet>
  );
}
