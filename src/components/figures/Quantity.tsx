import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { createTextStyle, TABULAR_FIGURES } from '@/theme/typography';
import type { QuantityParts } from '@/translations/numberFormatters';
import { MISSING_VALUE } from '@/translations/numberFormatters';

/** Digits cannot wrap, so larger values follow the font scale less. */
const SIZE_METRICS = {
  18: { unitSize: 12, maxFontScale: 2 },
  22: { unitSize: 12.5, maxFontScale: 2 },
  28: { unitSize: 14, maxFontScale: 1.7 },
  36: { unitSize: 16, maxFontScale: 1.4 },
  52: { unitSize: 22, maxFontScale: 1.2 },
};

/** A long amount wraps at its currency sign instead of inside its digits. */
const CURRENCY_SPACE_PATTERN = /\u00A0(?=\D)|(?<=\D)\u00A0/;

export interface QuantityProps extends QuantityParts {
  size?: keyof typeof SIZE_METRICS;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Spread a formatter's parts: `<Quantity {...formatEnergyParts(kwh)} />`. */
export function Quantity({
  value,
  unit,
  size = 22,
  color,
  style,
}: QuantityProps) {
  const { unitSize, maxFontScale } = SIZE_METRICS[size];
  const lineHeight = Math.round(size * 1.22);
  const isMissing = value === MISSING_VALUE;

  return (
    <AppText
      color={isMissing ? 'onSurfaceVariant' : color}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        createTextStyle(isMissing ? 'regular' : 'bold', size, lineHeight),
        TABULAR_FIGURES,
        style,
      ]}
    >
      {value.replace(CURRENCY_SPACE_PATTERN, ' ')}
      <AppText
        variant="caption"
        maxFontSizeMultiplier={maxFontScale}
        style={createTextStyle('medium', unitSize, lineHeight)}
      >
        {unit !== undefined && ` ${unit}`}
      </AppText>
    </AppText>
  );
}
