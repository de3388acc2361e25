import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useSizeClass } from '@/views/orientation/useSizeClass';

const MIN_SCALE = 0.5;
const MAX_TABLET_SCALE = 1.7;

/** Returns the height limits of an illustration whose view box has `height`. */
export function useHeightLimits(height: number) {
  const maxScale = useSizeClass() === 'large' ? MAX_TABLET_SCALE : 1;
  return { minHeight: height * MIN_SCALE, maxHeight: height * maxScale };
}

interface ScaledSvgProps {
  width: number;
  height: number;
}

/** Decorative art that scales with the free height of its parent. */
export function ScaledSvg({
  width,
  height,
  children,
}: PropsWithChildren<ScaledSvgProps>) {
  const heightLimits = useHeightLimits(height);

  return (
    <View aria-hidden style={[styles.container, heightLimits]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            {children}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch' },
});
