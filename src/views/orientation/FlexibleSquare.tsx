import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface FlexibleSquareProps {
  minSize: number;
  maxSize?: number;
  children: (size: number) => ReactNode;
}

/** Grows into its parent's free space and centres the largest square there. */
export function FlexibleSquare({
  minSize,
  maxSize,
  children,
}: FlexibleSquareProps) {
  const [size, setSize] = useState(minSize);
  const heightLimits = { minHeight: minSize, maxHeight: maxSize };
  const dimensions = { width: size, height: size };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        setSize(Math.max(minSize, Math.min(layout.width, layout.height)));
      }}
      style={[styles.centered, styles.container, heightLimits]}
    >
      <View style={[styles.centered, styles.square, dimensions]}>
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  container: { flexGrow: 1, alignSelf: 'stretch' },
  // Absolute, so that `size` does not affect the layout that it is measured from.
  square: { position: 'absolute' },
});
