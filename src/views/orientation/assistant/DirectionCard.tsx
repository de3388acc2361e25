import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { SPACING } from '@/theme/tokens';
import { TYPE_SCALE } from '@/theme/typography';
import { useSizeClass } from '@/views/orientation/useSizeClass';

import { DirectionFigure } from './DirectionFigure';
import { GuidanceRow } from './GuidanceRow';
import { ReadingHint } from './ReadingHint';
import { useGuidance } from './useGuidance';

const GUIDANCE_LAYOUTS = {
  extraSmall: { variant: 'bodyStrong', isCentered: false },
  small: { variant: 'subtitle', isCentered: true },
  medium: { variant: 'subtitle', isCentered: true },
  large: { variant: 'screenTitle', isCentered: true },
} as const;

interface DirectionCardProps {
  measurement: Measurement;
  targetDeg: number;
}

export function DirectionCard({ measurement, targetDeg }: DirectionCardProps) {
  const { t } = useTranslation();
  const { variant, isCentered } = GUIDANCE_LAYOUTS[useSizeClass()];
  const { azimuth } = measurement.alignment;
  const guidance = useGuidance('azimuth', azimuth);
  const isOnTarget = azimuth?.isOnTarget ?? false;

  return (
    <Card
      color={isOnTarget ? 'successContainer' : 'surface'}
      style={styles.card}
    >
      <DirectionFigure
        measurement={measurement}
        targetDeg={targetDeg}
        isOnTarget={isOnTarget}
      />
      <GuidanceRow
        icon={guidance?.icon ?? 'spirit-level'}
        text={guidance?.text ?? t('orientation.dial.flat')}
        variant={variant}
        color={isOnTarget ? 'success' : 'onSurface'}
        style={isCentered && styles.centeredRow}
      />
      <ReadingHint
        measurement={measurement}
        style={[styles.hint, isCentered && styles.centeredText]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  // Two lines are reserved, so that a longer hint does not resize the dial.
  hint: { minHeight: 2 * TYPE_SCALE.caption.lineHeight },
  centeredRow: { justifyContent: 'center', gap: SPACING.sm },
  centeredText: { textAlign: 'center' },
});
