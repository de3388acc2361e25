import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Quantity } from '@/components/figures/Quantity';
import { Icon } from '@/components/Icon';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import { createTextStyle, TABULAR_FIGURES } from '@/theme/typography';
import { FlexibleSquare } from '@/views/orientation/FlexibleSquare';
import { CompassDial } from '@/views/orientation/instruments/CompassDial';
import { DIAL_SIZE } from '@/views/orientation/instruments/CompassRose';
import { useDirectionFormatter } from '@/views/orientation/useDirectionFormatter';
import { useSizeClass } from '@/views/orientation/useSizeClass';

const MIN_DIAL_SIZE = 128;
const MIN_DIAL_SIZE_WITH_READOUT = 236;
/** The text inside the dial must fit between the compass points. */
const MAX_INNER_FONT_SCALE = 1.15;

interface ReadoutProps {
  label: string;
  value: string;
  caption: string | undefined;
  color: ColorName;
}

function InnerReadout({
  label,
  value,
  caption,
  color,
  scale,
}: ReadoutProps & { scale: number }) {
  const fontSize = Math.max(12, 14.5 * scale);
  const lineHeight = 1.4 * fontSize;
  const textProps = {
    color: 'onSurfaceVariant' as const,
    maxFontSizeMultiplier: MAX_INNER_FONT_SCALE,
    style: [
      styles.innerText,
      createTextStyle('medium', fontSize, lineHeight),
      { minHeight: lineHeight },
    ],
  };

  return (
    <>
      <AppText {...textProps}>{label}</AppText>
      <AppText
        color={color}
        allowFontScaling={false}
        style={[
          createTextStyle('bold', 58 * scale, 68 * scale),
          TABULAR_FIGURES,
        ]}
      >
        {value}
      </AppText>
      <AppText {...textProps}>{caption}</AppText>
    </>
  );
}

function SideReadout({ label, value, caption, color }: ReadoutProps) {
  return (
    <View style={styles.sideReadout}>
      <AppText variant="caption">{label}</AppText>
      <Quantity value={value} size={36} color={color} />
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
}

interface DirectionFigureProps {
  measurement: Measurement;
  targetDeg: number;
  isOnTarget: boolean;
}

/** The dial with the bearing inside it, or beside it in the `extraSmall` size class. */
export function DirectionFigure({
  measurement: { bearingDeg, pose },
  targetDeg,
  isOnTarget,
}: DirectionFigureProps) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const formatDirection = useDirectionFormatter();
  const hasSideReadout = useSizeClass() === 'extraSmall';

  const isFlat = pose === 'flat';
  const readout: ReadoutProps = {
    label: t(
      isFlat ? 'orientation.dial.phonePoints' : 'orientation.dial.panelFaces',
    ),
    value: formatDegrees(bearingDeg),
    caption: isFlat
      ? undefined
      : t('orientation.dial.target', { direction: formatDirection(targetDeg) }),
    color: isOnTarget ? 'success' : 'onSurface',
  };

  return (
    <FigureGroup
      labelParts={[
        readout.label,
        formatDirection(bearingDeg, 'long'),
        readout.caption,
      ]}
      style={styles.figure}
    >
      {hasSideReadout && <SideReadout {...readout} />}
      <FlexibleSquare
        minSize={hasSideReadout ? MIN_DIAL_SIZE : MIN_DIAL_SIZE_WITH_READOUT}
      >
        {size => (
          <>
            <CompassDial
              size={size}
              targetDeg={isFlat ? null : targetDeg}
              isOnTarget={isOnTarget}
            />
            {hasSideReadout ? (
              <Icon name="navigation" size={size / 5} color={readout.color} />
            ) : (
              <InnerReadout {...readout} scale={size / DIAL_SIZE} />
            )}
          </>
        )}
      </FlexibleSquare>
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  innerText: { maxWidth: '46%', textAlign: 'center' },
  // minWidth keeps the dial's position independent of the number of digits.
  sideReadout: { minWidth: '42%', maxWidth: '50%' },
});
