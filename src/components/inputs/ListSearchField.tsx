import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet } from 'react-native';
import { SearchField, type SearchFieldProps } from './SearchField';

/** The search field above a screen's list. */
export function ListSearchField(
  fieldProps: Pick<SearchFieldProps, 'value' | 'onChangeText' | 'placeholder'>,
) {
  return <SearchField {...fieldProps} style={styles.field} />;
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
