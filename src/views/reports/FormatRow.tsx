import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';
import type { ReportFormat } from '@/workflows/reports/ReportRequest';

import { FormatThumbnail } from './FormatThumbnail';

export function FormatRow({ format }: { format: ReportFormat }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <FormatThumbnail format={format} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`reports.${format}.title`)}</AppText>
        <AppText variant="caption">
          {t(`reports.${format}.description`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
