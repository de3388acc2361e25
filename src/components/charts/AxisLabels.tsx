import type { TextStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { NumberRange } from '@/domain/entities/primitives';
import { TABULAR_FIGURES } from '@/theme/typography';

import type { AxisLabel } from './chartTypes';
import type { ValueAxis } from './valueAxis';
import { getRangeFraction } from './valueAxis';

const LABEL_HEIGHT = 20;

/** Larger labels would overlap. The summary has the figures at any size. */
const MAX_FONT_SCALE = 1.3;

function AxisText({ text, style }: { text: string; style?: TextStyle }) {
  return (
    <AppText
      variant="axisLabel"
      color="onSurfaceVariant"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TABULAR_FIGURES, style]}
    >
      {text}
    </AppText>
  );
}

/** Centres a label on `fraction`, or aligns it with the edge that it would cross. */
function getPositionStyle(fraction: number): TextStyle {
  const edge = fraction <= 0.5 ? 'left' : 'right';
  const edgeDistancePct = Math.min(fraction, 1 - fraction) * 100;
  return {
    position: 'absolute',
    bottom: 0,
    [edge]: 0,
    minWidth: `${2 * edgeDistancePct}%`,
  };
}

interface XAxisLabelsProps {
  labels: AxisLabel[];
  xRange: NumberRange;
}

export function XAxisLabels({ labels, xRange }: XAxisLabelsProps) {
  return (
    <View aria-hidden style={styles.xAxis}>
      {labels.map(({ x, text }, index) => (
        <AxisText
          key={index}
          text={text}
          style={getPositionStyle(getRangeFraction(x, xRange))}
        />
      ))}
    </View>
  );
}

interface YAxisLabelsProps {
  axis: ValueAxis;
  height: number;
  formatLabel: (value: number) => string;
}

export function YAxisLabels({ axis, height, formatLabel }: YAxisLabelsProps) {
  return (
    <View aria-hidden>
      {axis.ticks.map(tick => {
        const offsetStyle = {
          top: (1 - getRangeFraction(tick, axis)) * height,
        };
        return (
          <View key={tick} style={[styles.yLabel, offsetStyle]}>
            <AxisText text={formatLabel(tick)} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  xAxis: { height: LABEL_HEIGHT },
  // Takes no height but stays in the flow, so the widest label sizes the column.
  yLabel: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    height: LABEL_HEIGHT,
    marginVertical: -LABEL_HEIGHT / 2,
  },
});
