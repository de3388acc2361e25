import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Icon } from '@/components/Icon';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import { createTextStyle, TABULAR_FIGURES } from '@/theme/typography';
import { CompassDial } from '@/views/orientation/instruments/CompassDial';
import { DIAL_SIZE } from '@/views/orientation/instruments/CompassRose';
import { useDirectionFormatter } from '@/views/orientation/useDirectionFormatter';

import { useGuidance } from './useGuidance';
import { useReadingHint } from './useReadingHint';

/** The text inside the dial must fit between the compass points. */
const MAX_DIAL_FONT_SCALE = 1.15;
const MIN_LARGE_VALUE_WINDOW_WIDTH = 360;

interface DirectionCardProps {
  measurement: Measurement;
  targetDeg: number;
}

export function DirectionCard({ measurement, targetDeg }: DirectionCardProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const formatDirection = useDirectionFormatter();
  const isCompact = useWindowDimensions().width < MIN_LARGE_VALUE_WINDOW_WIDTH;
  const { alignment, bearingDeg, pose } = measurement;
  const guidance = useGuidance('azimuth', alignment.azimuth);
  const hint = useReadingHint(measurement);

  const isFlat = pose === 'flat';
  const isOnTarget = alignment.azimuth?.isOnTarget ?? false;
  const color = isOnTarget ? 'success' : 'onSurface';
  const label = t(
    isFlat ? 'orientation.dial.phonePoints' : 'orientation.dial.panelFaces',
  );
  const caption = isFlat
    ? undefined
    : t('orientation.dial.target', { direction: formatDirection(targetDeg) });
  const dialTextProps = {
    variant: isCompact ? 'caption' : 'body',
    color: 'onSurfaceVariant',
    align: 'center',
    maxFontSizeMultiplier: MAX_DIAL_FONT_SCALE,
    style: styles.dialText,
  } as const;

  return (
    <Card
      color={isOnTarget ? 'successContainer' : 'surface'}
      style={styles.card}
    >
      <FigureGroup
        labelParts={[label, formatDirection(bearingDeg, 'long'), caption]}
        style={styles.dial}
      >
        <CompassDial
          targetDeg={isFlat ? null : targetDeg}
          isOnTarget={isOnTarget}
        />
        <AppText {...dialTextProps}>{label}</AppText>
        <AppText
          color={color}
          allowFontScaling={false}
          style={isCompact ? styles.compactValue : styles.value}
        >
          {formatDegrees(bearingDeg)}
        </AppText>
        <AppText {...dialTextProps}>{caption}</AppText>
      </FigureGroup>
      <View style={styles.guidance}>
        <Icon name={guidance?.icon ?? 'spirit-level'} color={color} />
        <AppText variant="subtitle" color={color} style={styles.guidanceText}>
          {guidance?.text ?? t('orientation.dial.flat')}
        </AppText>
      </View>
      <AppText variant="caption" align="center">
        {hint}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  dial: {
    width: '100%',
    maxWidth: DIAL_SIZE,
    // Yoga applies aspectRatio before maxWidth.
    maxHeight: DIAL_SIZE,
    aspectRatio: 1,
    marginBottom: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { ...createTextStyle('bold', 62, 70), ...TABULAR_FIGURES },
  compactValue: { ...createTextStyle('bold', 44, 52), ...TABULAR_FIGURES },
  dialText: { maxWidth: '46%', minHeight: 18 },
  guidance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  guidanceText: { flexShrink: 1, ...TABULAR_FIGURES },
});
