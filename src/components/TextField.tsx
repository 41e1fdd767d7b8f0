import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, sizes, spacing, typography } from '@/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose label already stands above it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string;
  /** Masks the text, and adds the button that reveals it. */
  isPassword?: boolean;
};

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  const note = error ?? hint;
  const validBorderColor = isFocused ? colors.primary : colors.fieldBorder;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="bodyBold">{label}</AppText>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor },
          isFocused && { outlineColor: borderColor, outlineStyle: 'solid', outlineWidth: 1 },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={!isPassword}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <AppText
          variant={error ? 'secondaryBold' : 'secondary'}
          color={error ? 'danger' : 'textSecondary'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
