import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppMark } from '@/components/artwork/AppMark';
import { SkyGradient } from '@/components/artwork/SkyGradient';
import { Card } from '@/components/Card';
import { FigureGroup } from '@/components/figures/FigureGroup';
import type { DatabaseReader } from '@/database/createDatabase';
import { getTodayFigures } from '@/domain/alerts/dailyAlerts';
import type { Site } from '@/domain/entities/site';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectLiveReading } from '@/slices/liveReadings';
import { SKY_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import { describeAlert } from '@/workflows/alerts/describeAlert';

function useSummaryText(site: Site) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday(site.timeZone);
  const liveReading = useAppSelector(state =>
    selectLiveReading(state, site.id),
  );
  const todayTotal = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => reader.readDailyTotal(site.id, today),
      [site.id, today],
    ),
  );

  const lastReadingMs = liveReading && Date.parse(liveReading.ts);
  const figures = getTodayFigures({ site, today, lastReadingMs, todayTotal });
  return describeAlert({ type: 'daily_summary', figures }, site, {
    t,
    formatters,
  });
}

/** Today's summary as it would appear on a lock screen. */
export function SummaryPreview({ site }: { site: Site }) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { formatClockTime } = useFormatters();
  const { summaryTime } = useSiteRules(site);
  const { title, body } = useSummaryText(site);

  return (
    <FigureGroup
      labelParts={[t('alerts.preview'), title, body]}
      style={styles.lockScreen}
    >
      <SkyGradient colors={SKY_COLORS.liveGradient} />
      <AppText variant="caption" align="center" style={styles.caption}>
        {t('alerts.preview')}
      </AppText>
      <AppText variant="display" align="center" style={styles.time}>
        {formatClockTime(summaryTime)}
      </AppText>
      <Card
        color={theme.dark ? 'surfaceDisabled' : 'surface'}
        style={styles.notification}
      >
        <AppMark size={40} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="onSurface">
            {body}
          </AppText>
        </View>
      </Card>
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: SKY_COLORS.navy,
  },
  caption: { marginTop: SPACING.lg, color: SKY_COLORS.onSkyVariant },
  time: { color: SKY_COLORS.onSky },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
