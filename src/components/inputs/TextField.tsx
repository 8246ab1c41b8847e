import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ErrorLine } from '../feedback/ErrorLine';
import { FieldLabel } from './FieldLabel';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelInline?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** Whether a `secureTextEntry` field has a reveal button. */
  canReveal?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelInline = false,
  icon,
  hint,
  error,
  canReveal = true,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelInline && <FieldLabel label={label} />}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          autoCorrect={!secureTextEntry}
          {...inputProps}
          secureTextEntry={secureTextEntry && !(canReveal && isRevealed)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
        {secureTextEntry && canReveal && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      <ErrorLine message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  multiline: {
    minHeight: 88,
    maxHeight: 280,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
  revealButton: { marginRight: -spacing.md },
  hint: { paddingHorizontal: spacing.xs },
}));
