import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Measurement } from '@/domain/orientation/measurementSession';

import { useReadingHint } from './useReadingHint';

interface ReadingHintProps {
  measurement: Measurement;
  style?: StyleProp<TextStyle>;
}

/** Emphasised while a reading is held, because the instruments then stop. */
export function ReadingHint({ measurement, style }: ReadingHintProps) {
  const hint = useReadingHint(measurement);

  return (
    <AppText
      variant={measurement.holdStatus === 'held' ? 'captionStrong' : 'caption'}
      style={style}
    >
      {hint}
    </AppText>
  );
}
