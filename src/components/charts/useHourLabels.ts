import type { IsoDate } from '@/domain/entities/primitives';
import { getDaySpan, getLocalTimeMs } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';

import type { AxisLabel } from './chartTypes';

const HOURS = ['00', '06', '12', '18', '24'];

/** The labels of a day's time axis. `x` is in epoch milliseconds. */
export function useHourLabels(date: IsoDate, timeZone: string): AxisLabel[] {
  const { is24HourClock, formatHour } = useFormatters();

  // Five labels with "am" and "pm" would overlap on a narrow phone.
  return (is24HourClock ? HOURS : HOURS.slice(1, -1)).map(hour => ({
    x: getLocalTimeMs(date, `${hour}:00`, timeZone),
    text: formatHour(hour),
  }));
}

/** The same labels for a day of bars that each span `barMs`. `x` is a bar index. */
export function useBarHourLabels(
  date: IsoDate,
  timeZone: string,
  barMs: number,
): AxisLabel[] {
  const { startMs } = getDaySpan(date, timeZone);

  // A bar is centred on its index, so its interval starts half a column earlier.
  return useHourLabels(date, timeZone).map(({ x, text }) => ({
    x: (x - startMs) / barMs - 0.5,
    text,
  }));
}
