import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  /** Draws the field as a pill over the map. */
  isFloating?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  isFloating = false,
  trailing,
  style,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, isFloating && styles.floating, style]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  floating: {
    ...getFloatingStyle(colors, colorScheme),
    minHeight: 52,
    borderRadius: radii.full,
  },
  input: { marginLeft: spacing.md },
}));
