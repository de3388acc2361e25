import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

import { useFigureLabel } from '@/components/accessibility/useFigureLabel';

interface FigureGroupProps {
  labelParts: (string | undefined)[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Screen readers read `labelParts` as one phrase instead of `children`. */
export function FigureGroup({ labelParts, style, children }: FigureGroupProps) {
  const label = useFigureLabel(labelParts);

  return (
    <View accessible role="group" aria-label={label} style={style}>
      {children}
    </View>
  );
}
