import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Quantity } from '@/components/figures/Quantity';
import { Icon } from '@/components/Icon';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import { TiltGauge } from '@/views/orientation/instruments/TiltGauge';

import { useGuidance } from './useGuidance';

interface TiltCardProps {
  measurement: Measurement;
  targetDeg: number;
}

export function TiltCard({
  measurement: { alignment, reading },
  targetDeg,
}: TiltCardProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const guidance = useGuidance('tilt', alignment.tilt);

  const isOnTarget = alignment.tilt?.isOnTarget ?? false;
  const color = isOnTarget ? 'success' : 'onSurface';
  const label = t('orientation.tilt.labelWithTarget', {
    angle: formatDegrees(targetDeg, Number.isInteger(targetDeg) ? 0 : 1),
  });
  const value = formatDegrees(reading?.tiltDeg ?? null, 1);

  return (
    <Card
      color={isOnTarget ? 'successContainer' : 'surface'}
      style={styles.card}
    >
      <FigureGroup
        labelParts={[label, value, guidance?.text]}
        style={styles.fill}
      >
        <AppText variant="caption">{label}</AppText>
        <Quantity value={value} size={36} color={color} style={styles.value} />
        {guidance && (
          <View style={styles.guidance}>
            <Icon name={guidance.icon} size={18} color={color} />
            <AppText variant="bodyStrong" color={color} style={styles.fill}>
              {guidance.text}
            </AppText>
          </View>
        )}
      </FigureGroup>
      <TiltGauge
        targetDeg={targetDeg}
        hasReading={reading !== null}
        isOnTarget={isOnTarget}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  fill: { flex: 1 },
  value: { marginVertical: SPACING.xs },
  guidance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
