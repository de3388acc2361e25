import type { ComponentProps, ComponentRef, ReactNode, Ref } from 'react';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import type { FieldTextProps } from './FieldFrame';
import { FieldFrame } from './FieldFrame';

export interface OutlinedInputProps
  extends
    FieldTextProps,
    Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus' | 'ref'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  unit?: string;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

/** A text input without form state. Inside a form, use `TextField`. */
export function OutlinedInput({
  label,
  hint,
  error,
  unit,
  accessory,
  onBlur,
  ...inputProps
}: OutlinedInputProps) {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const colorStyle = { color: colors.onSurface };

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? unit}
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, colorStyle]}
      />
      {unit !== undefined && (
        <AppText variant="caption" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...FONTS.regular,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    fontSize: 16,
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { maxWidth: '50%', marginRight: SPACING.lg },
});
