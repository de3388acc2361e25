import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { BackgroundSvg } from '@/components/artwork/BackgroundSvg';
import { SkyGradient } from '@/components/artwork/SkyGradient';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Quantity } from '@/components/figures/Quantity';
import { isDaylight } from '@/domain/sun/sunPosition';
import { SKY_COLORS } from '@/theme/colors';
import { paperThemes } from '@/theme/themes';
import { RADII, SPACING } from '@/theme/tokens';
import type { QuantityParts } from '@/translations/numberFormatters';
import { joinQuantity } from '@/translations/numberFormatters';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

import { NightArc, SunArc } from './SunArc';
import { calculateSunProgress } from './sunProgress';
import { SunTimesRow } from './SunTimesRow';

const SKY_THEME = {
  ...paperThemes.dark,
  colors: {
    ...paperThemes.dark.colors,
    onSurface: SKY_COLORS.onSky,
    onSurfaceVariant: SKY_COLORS.onSkyVariant,
  },
};

/** A longer quantity overlaps the arc at size 52 on a 320-point screen. */
const MAX_LARGE_QUANTITY_LENGTH = 8;

interface SkyCardProps extends DashboardProps {
  label: string;
  quantity: QuantityParts;
  children?: ReactNode;
}

/** One large figure under the sun's path. It is dark in both themes. */
export function SkyCard({
  dashboard,
  label,
  quantity,
  children,
}: SkyCardProps) {
  const { site, sunTimes, freshness, nowMs } = dashboard;
  const isStale = freshness === 'stale';
  const isSunUp = isDaylight(nowMs, site);
  const gradient = isSunUp ? SKY_COLORS.liveGradient : SKY_COLORS.nightGradient;
  const quantityText = joinQuantity(quantity);

  return (
    <ThemeProvider theme={SKY_THEME}>
      <View style={styles.card}>
        <SkyGradient colors={isStale ? SKY_COLORS.staleGradient : gradient} />
        <FigureGroup labelParts={[label, quantityText]} style={styles.figure}>
          <BackgroundSvg>
            {size =>
              isSunUp ? (
                <SunArc
                  size={size}
                  progress={calculateSunProgress(dashboard, nowMs)}
                  color={isStale ? SKY_COLORS.staleSun : SKY_COLORS.sun}
                />
              ) : (
                <NightArc size={size} />
              )
            }
          </BackgroundSvg>
          <AppText variant="caption" align="center" style={styles.label}>
            {label}
          </AppText>
          <Quantity
            {...quantity}
            size={quantityText.length > MAX_LARGE_QUANTITY_LENGTH ? 36 : 52}
          />
        </FigureGroup>
        <SunTimesRow sunTimes={sunTimes} site={site} />
        {children}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    paddingBottom: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: SKY_COLORS.navy,
  },
  figure: { alignItems: 'center', paddingTop: 64 },
  label: { maxWidth: '55%', marginBottom: -SPACING.xs },
});
