import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { Tone } from '@/theme/colors';
import { TONE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { container, content } = TONE_COLORS[tone];
  const background = useBackgroundStyle(container);

  return (
    <View style={styles.container}>
      <View style={[styles.badge, background]}>
        {icon && <Icon name={icon} size={16} color={content} />}
        <AppText variant="captionStrong" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a parent that stretches children.
  container: { flexShrink: 1, alignItems: 'flex-start' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
