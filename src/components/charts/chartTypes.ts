import type { ColorName } from '@/theme/colors';

export interface ChartPoint {
  x: number;
  /** Null interrupts the line. */
  y: number | null;
}

export interface ChartLine {
  /** In ascending order of `x`. */
  points: ChartPoint[];
  color: ColorName;
  /** `area` and `solid` show measurements; `dashed` shows a forecast. */
  variant: 'area' | 'solid' | 'dashed';
  hasEndMarker?: boolean;
}

interface BarSegment {
  /** Positive values stack above zero, negative values below it. */
  value: number;
  color: ColorName;
  opacity?: number;
}

export interface ChartBar {
  /** Empty for a blank position, such as a future date. */
  segments: BarSegment[];
  /** Hatches the column behind the segments. */
  isMissing?: boolean;
  onPress?: () => void;
}

export interface AxisLabel {
  x: number;
  text: string;
}

/** The formatted values at one position, for the tooltip and screen readers. */
export interface ChartDetail {
  title: string;
  rows: { label: string; value?: string; color?: ColorName }[];
}

export interface ChartProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  xLabels: AxisLabel[];
  /** The height of the plot on a phone, without the labels. */
  height?: number;
  /** Of the value axis. Raise it for a tall plot. */
  approximateTickCount?: number;
  /** Defaults to `formatAxisNumber`. */
  formatYLabel?: (value: number) => string;
}
