import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

export function Swatch({ color }: { color: ColorName }) {
  const background = useBackgroundStyle(color);

  return <View style={[styles.swatch, background]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
