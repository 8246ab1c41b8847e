import { joinDetails } from '@crewlight/client-core/format/text';
import { StyleSheet } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Row, type RowProps } from '../display/Row';
import { Text } from '../display/Text';
import { SelectionMark } from './SelectionMark';

interface ChoiceRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'leading'
> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Precedes the selection mark. */
  detail?: string | null;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row that is a radio button or a checkbox. */
export function ChoiceRow({
  role,
  isSelected,
  detail,
  isDisabled = false,
  onPress,
  ...rowProps
}: ChoiceRowProps) {
  const mark = (
    <>
      {detail ? (
        <Text variant="label" isStrong>
          {detail}
        </Text>
      ) : null}
      <SelectionMark role={role} isSelected={isSelected} />
    </>
  );
  return (
    <Touchable
      role={role}
      aria-label={joinDetails(rowProps.title, rowProps.subtitle, detail)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <Row {...rowProps} trailing={!isDisabled && mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.6 } });
