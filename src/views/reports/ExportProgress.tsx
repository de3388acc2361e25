import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';
import { ProgressBar } from '@/components/ProgressBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

interface ExportProgressProps {
  progressPct: number;
  onCancel: () => void;
}

export function ExportProgress({ progressPct, onCancel }: ExportProgressProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const label = t('reports.creating');
  useAnnouncement(label);

  return (
    <Card color="primaryContainer" style={styles.card}>
      <View style={styles.progress}>
        <View aria-hidden style={styles.labels}>
          <AppText
            variant="bodyStrong"
            color="onPrimaryContainer"
            style={styles.title}
          >
            {label}
          </AppText>
          <AppText variant="caption" color="onPrimaryContainer">
            {formatPercent(progressPct)}
          </AppText>
        </View>
        <ProgressBar label={label} progressPct={progressPct} height={6} />
      </View>
      <PillButton
        variant="text"
        size="small"
        label={t('common.cancel')}
        onPress={onCancel}
      />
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
