import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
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
    <Card style={styles.card}>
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
        <PillButton
          variant="text"
          size="small"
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
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  progress: { flexGrow: 1, flexBasis: 150, gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
