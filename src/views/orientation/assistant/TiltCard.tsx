import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Quantity } from '@/components/figures/Quantity';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { isNorthResolved } from '@/domain/orientation/session/northAcquisition';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme/tokens';
import { TiltGauge } from '@/views/orientation/instruments/TiltGauge';
import { useSizeClass } from '@/views/orientation/useSizeClass';

import { GuidanceRow } from './GuidanceRow';
import { ReadingHint } from './ReadingHint';
import { useGuidance } from './useGuidance';

const METRICS = {
  extraSmall: { valueSize: 36, guidanceVariant: 'bodyStrong', gaugeScale: 0.8 },
  small: { valueSize: 36, guidanceVariant: 'bodyStrong', gaugeScale: 0.8 },
  medium: { valueSize: 36, guidanceVariant: 'cardTitle', gaugeScale: 1 },
  large: { valueSize: 52, guidanceVariant: 'screenTitle', gaugeScale: 1.6 },
} as const;

interface TiltCardProps {
  measurement: Measurement;
  targetDeg: number;
  hasHint?: boolean;
}

export function TiltCard({
  measurement,
  targetDeg,
  hasHint = false,
}: TiltCardProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { valueSize, guidanceVariant, gaugeScale } = METRICS[useSizeClass()];
  const hasLargeText = useHasLargeText();
  const { north, reading } = measurement;
  // Until north is resolved, the user holds the phone away from the panel.
  const alignment = isNorthResolved(north) ? measurement.alignment.tilt : null;
  const guidance = useGuidance('tilt', alignment);

  const isOnTarget = alignment?.isOnTarget ?? false;
  const color = isOnTarget ? 'success' : 'onSurface';
  const label = t('orientation.tilt.labelWithTarget', {
    angle: formatDegrees(targetDeg, Number.isInteger(targetDeg) ? 0 : 1),
  });
  const value = formatDegrees(reading?.tiltDeg ?? null, 1);
  const guidanceRow = guidance && (
    <GuidanceRow {...guidance} variant={guidanceVariant} color={color} />
  );

  return (
    <Card
      color={isOnTarget ? 'successContainer' : 'surface'}
      style={styles.card}
    >
      <FigureGroup labelParts={[label, value, guidance?.text]}>
        <View style={styles.row}>
          <View style={styles.figure}>
            <AppText variant="caption">{label}</AppText>
            <Quantity value={value} size={valueSize} color={color} />
            {!hasLargeText && guidanceRow}
          </View>
          <TiltGauge
            scale={gaugeScale}
            targetDeg={targetDeg}
            hasReading={reading !== null}
            isOnTarget={isOnTarget}
          />
        </View>
        {hasLargeText && guidanceRow}
      </FigureGroup>
      {hasHint && <ReadingHint measurement={measurement} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figure: { flex: 1 },
});
