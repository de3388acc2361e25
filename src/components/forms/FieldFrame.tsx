import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/theme/tokens';
import { TYPE_SCALE } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

export interface FieldTextProps {
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldTextProps {
  isFocused?: boolean;
  children: ReactNode;
}

/**
 * The outline, label and message of a field. Unlike Paper's TextInput, it wraps
 * a long label. The control inside it carries the accessibility label.
 */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: FieldFrameProps) {
  const { colors } = useAppTheme();
  const surface = useBackgroundStyle('surface');
  useAnnouncement(error && joinLabel([label, error]));

  const focusColor = isFocused ? 'primary' : undefined;
  const accentColor = error ? 'error' : focusColor;
  const outlineStyle = {
    borderColor: colors[accentColor ?? 'outline'],
    borderWidth: accentColor ? 2 : 1,
  };
  const message = error ?? hint;

  return (
    <View>
      <View aria-hidden style={[styles.label, surface]}>
        <AppText variant="caption" color={accentColor}>
          {label}
        </AppText>
      </View>
      <View style={[styles.field, surface]}>
        <View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
        {children}
      </View>
      {message !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'error' : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.md,
    marginBottom: -TYPE_SCALE.caption.lineHeight / 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    borderRadius: RADII.field,
  },
  outline: { borderRadius: RADII.field, pointerEvents: 'none' },
  message: { marginTop: SPACING.xs },
});
