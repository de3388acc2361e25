import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { Card } from '@/components/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  label: string;
  progressPct: number;
  onCancel?: () => void;
}

export function ProgressCard({
  label,
  progressPct,
  onCancel,
}: ProgressCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useAnnouncement(label);

  return (
    <Card style={[styles.card, onCancel && styles.cancellable]}>
      <View style={styles.progress}>
        <View aria-hidden style={styles.labels}>
          <AppText variant="bodyStrong" style={styles.title}>
            {label}
          </AppText>
          <AppText variant="caption">{formatPercent(progressPct)}</AppText>
        </View>
        <ProgressBar label={label} progressPct={progressPct} height={6} />
      </View>
      {onCancel && (
        <LabeledIconButton
          icon="close"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  cancellable: { gap: SPACING.xs, paddingRight: SPACING.xs },
  progress: { flex: 1, gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
