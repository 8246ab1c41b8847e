import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../display/Row';
import { SelectionMark } from './SelectionMark';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Takes the icon's position; usually an Avatar. */
  leading?: ReactNode;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

/** One radio button of a single-choice list. */
export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>) {
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={() => onSelect(option.value)}
    >
      <Row
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.leading}
        trailing={<SelectionMark role="radio" isSelected={isSelected} />}
      />
    </Touchable>
  );
}
