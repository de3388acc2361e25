import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BackgroundSvg } from './BackgroundSvg';

/** Fills its parent. */
export function SkyGradient({ colors }: { colors: readonly string[] }) {
  const gradientId = useId();

  return (
    <BackgroundSvg>
      {size => (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0.3} y1={0} x2={0.6} y2={1}>
              <Stop offset={0} stopColor={colors[0]} />
              <Stop offset={0.6} stopColor={colors[1]} />
              <Stop offset={1} stopColor={colors[2]} />
            </LinearGradient>
          </Defs>
          <Rect {...size} fill={`url(#${gradientId})`} />
        </>
      )}
    </BackgroundSvg>
  );
}
