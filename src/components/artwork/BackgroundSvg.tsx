import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export interface Size {
  width: number;
  height: number;
}

/** A decorative SVG that fills its parent and is drawn at the parent's size. */
export function BackgroundSvg({
  children,
}: {
  children: (size: Size) => ReactNode;
}) {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) => {
        setSize({ width: layout.width, height: layout.height });
      }}
      style={StyleSheet.absoluteFill}
    >
      {size !== null && size.width > 0 && <Svg {...size}>{children(size)}</Svg>}
    </View>
  );
}
