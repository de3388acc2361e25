import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADII } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface ProgressBarProps {
  /** Read by screen readers, followed by the percentage. */
  label: string;
  /** Clamped to 0–100. */
  progressPct: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  progressPct,
  color = 'primary',
  height = 12,
}: ProgressBarProps) {
  const { colors } = useAppTheme();
  const roundedPct = Math.round(clamp(progressPct, 0, 100));
  const trackStyle = { height, backgroundColor: colors.outlineVariant };
  const fillStyle = {
    width: `${roundedPct}%`,
    backgroundColor: colors[color],
  } as const;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={roundedPct}
      style={[styles.bar, trackStyle]}
    >
      <View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADII.pill },
});
