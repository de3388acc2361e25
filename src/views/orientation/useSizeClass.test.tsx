import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useSizeClass } from './useSizeClass';

it.each([
  { width: 390, height: 844, fontScale: 1, expected: 'medium' },
  { width: 390, height: 844, fontScale: 1.3, expected: 'medium' },
  { width: 390, height: 844, fontScale: 2, expected: 'extraSmall' },
  { width: 820, height: 1180, fontScale: 2, expected: 'large' },
])(
  'returns $expected for $width x $height at font scale $fontScale',
  async ({ expected, ...metrics }) => {
    Dimensions.set({ window: { ...metrics, scale: 2 } });

    const { result } = await renderHook(useSizeClass);

    expect(result.current).toBe(expected);
  },
);
