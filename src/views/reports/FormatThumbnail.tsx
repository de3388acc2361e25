import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';
import type { ReportFormat } from '@/workflows/reports/ReportRequest';

/** A page with a bar chart for PDF, and with a grid of cells for CSV. */
export function FormatThumbnail({ format }: { format: ReportFormat }) {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden>
      <Svg width={40} height={50} strokeLinecap="round">
        <Rect width={40} height={50} rx={8} fill={colors.surfaceVariant} />
        {format === 'pdf' ? (
          <>
            <Path
              d="M9 10h16M9 16h9"
              stroke={colors.onSurfaceVariant}
              strokeWidth={3}
            />
            <Path
              d="M9.5 41v-7m7 7V27m7 14V31m7 10V22"
              stroke={colors.production}
              strokeWidth={4}
            />
          </>
        ) : (
          <>
            <Path
              d="M9 12h4m5 0h4m5 0h4"
              stroke={colors.battery}
              strokeWidth={3}
            />
            <Path
              d="M9 21h4m5 0h4m5 0h4M9 30h4m5 0h4m5 0h4M9 39h4m5 0h4m5 0h4"
              stroke={colors.outline}
              strokeWidth={3}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
