import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FigureGroup } from '@/components/figures/FigureGroup';
import type { Site } from '@/domain/entities/site';
import type { OrientationYield } from '@/domain/forecast/orientationYield';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { isNorthResolved } from '@/domain/orientation/session/northAcquisition';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

interface YieldRowProps {
  measurement: Measurement;
  orientationYield: OrientationYield;
  site: Site | null;
}

/** An unmeasured azimuth is the site's; for a flat panel, any azimuth serves. */
function calculateSharePct({
  measurement: { reading, pose, north },
  orientationYield,
  site,
}: YieldRowProps): number | null {
  const azimuthDeg =
    reading?.azimuthDeg ?? site?.azimuthDeg ?? (pose === 'flat' ? 90 : null);
  if (reading === null || azimuthDeg === null || !isNorthResolved(north))
    return null;
  return orientationYield.getShareOfBestPct({
    tiltDeg: reading.tiltDeg,
    azimuthDeg,
  });
}

export function YieldRow(props: YieldRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const sharePct = calculateSharePct(props);
  if (sharePct === null) return null;

  const label = t('orientation.yield.label');
  const value = t('orientation.yield.share', {
    share: formatPercent(sharePct),
  });

  return (
    <FigureGroup labelParts={[label, value]} style={styles.row}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
});
