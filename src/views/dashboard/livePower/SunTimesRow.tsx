import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FigureGroup } from '@/components/figures/FigureGroup';
import type { Site } from '@/domain/entities/site';
import { isDaylight } from '@/domain/sun/sunPosition';
import type { SunTimes } from '@/domain/sun/sunTimes';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import { ARC_INSET } from './SunArc';

interface SunTimesRowProps {
  sunTimes: SunTimes;
  site: Site;
}

export function SunTimesRow({ sunTimes, site }: SunTimesRowProps) {
  const { sunriseMs, solarNoonMs, sunsetMs } = sunTimes;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  if (sunriseMs === null || sunsetMs === null) {
    return (
      <AppText variant="caption" align="center" style={styles.polarText}>
        {isDaylight(solarNoonMs, site)
          ? t('dashboard.power.polarDay')
          : t('dashboard.power.polarNight')}
      </AppText>
    );
  }

  const sunrise = formatTime(sunriseMs, site.timeZone);
  const sunset = formatTime(sunsetMs, site.timeZone);
  return (
    <FigureGroup
      labelParts={[t('dashboard.power.sunTimes', { sunrise, sunset })]}
      style={styles.row}
    >
      <AppText variant="caption" align="center" style={styles.time}>
        {sunrise}
      </AppText>
      <AppText variant="caption" align="center" style={styles.time}>
        {sunset}
      </AppText>
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
  time: { minWidth: 2 * ARC_INSET, paddingHorizontal: SPACING.md },
  polarText: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
