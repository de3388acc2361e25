import { memoize } from 'es-toolkit/function/memoize';

import type {
  DateRange,
  IsoDate,
  IsoDateTime,
  IsoMonth,
} from '@/domain/entities/primitives';

type NameWidth = 'long' | 'short' | 'narrow';

/** An ISO timestamp or epoch milliseconds. */
type Instant = IsoDateTime | number;

/** A non-breaking space keeps "pm" on the line of its time. */
function attachDayPeriod(text: string): string {
  return text.replace(/([:.]\d\d) (?=\D)/, '$1\u00A0');
}

/** A null `uses24HourClock` selects the locale's clock. */
export function createDateFormatters(
  locale: string,
  uses24HourClock: boolean | null,
) {
  // Constructing an Intl object is slow on Hermes.
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, options),
    { getCacheKey: options => JSON.stringify(options) },
  );

  /** `Date` parses a date without a time as UTC, so UTC keeps its fields. */
  function formatUtc(isoText: string, options: Intl.DateTimeFormatOptions) {
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(
      new Date(isoText),
    );
  }

  const is24HourClock =
    uses24HourClock ??
    formatUtc('2000-01-01T13:00:00Z', { hour: 'numeric' }).includes('13');
  const timeOptions: Intl.DateTimeFormatOptions = is24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  /** "14:05" */
  function formatTime(instant: Instant, timeZone: string): string {
    return attachDayPeriod(
      getDateFormat({ ...timeOptions, timeZone }).format(new Date(instant)),
    );
  }

  /** Formats an `HH:mm` time of day that belongs to no date. */
  function formatClockTime(time: string): string {
    return formatTime(`2000-01-01T${time}:00Z`, 'UTC');
  }

  /** Formats an `HH` hour for an axis: "18" or "6 pm". */
  function formatHour(hour: string): string {
    if (is24HourClock) return hour;
    return formatUtc(`2000-01-01T${hour}:00:00Z`, {
      hour: 'numeric',
      hourCycle: 'h12',
    });
  }

  /** "5 Apr 2026, 14:05" */
  function formatDateTime(instant: Instant, timeZone: string): string {
    const dateFormat = getDateFormat({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      ...timeOptions,
      timeZone,
    });
    return attachDayPeriod(dateFormat.format(new Date(instant)));
  }

  /** "5", without the ordinal point that some locales add. */
  function formatDay(date: IsoDate): string {
    return String(new Date(date).getUTCDate());
  }

  /** "5 Apr" */
  function formatDayMonth(date: IsoDate, width: NameWidth = 'short'): string {
    return formatUtc(date, { day: 'numeric', month: width });
  }

  /** "5 April 2026" */
  function formatDate(date: IsoDate, width: NameWidth = 'long'): string {
    return formatUtc(date, { day: 'numeric', month: width, year: 'numeric' });
  }

  /** "Sun, 5 Apr 2026" */
  function formatWeekdayDate(date: IsoDate): string {
    return formatUtc(date, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  /** "April 2026". Also accepts an `IsoDate`. */
  function formatMonthYear(month: IsoMonth, width: NameWidth = 'long'): string {
    return formatUtc(month, { month: width, year: 'numeric' });
  }

  /** "April". Also accepts an `IsoDate`. */
  function formatMonthName(month: IsoMonth, width: NameWidth = 'long'): string {
    const name = formatUtc(month, { month: width });
    // The Bulgarian and Lithuanian short form is the month's number.
    const isNumber = width === 'short' && /\d/.test(name);
    return isNumber ? formatMonthName(month) : name;
  }

  /** "Sun" */
  function formatWeekday(date: IsoDate, width: NameWidth = 'short'): string {
    return formatUtc(date, { weekday: width });
  }

  /** "30 Mar – 5 Apr 2026", or "2026. márc. 30. – ápr. 5." if the year is first. */
  function formatDateRange({ from, to }: DateRange): string {
    const year = from.slice(0, 4);
    const start = formatDate(from, 'short');
    const end = formatDate(to, 'short');
    if (from === to) return end;
    if (!to.startsWith(year)) return `${start} – ${end}`;
    return start.startsWith(year)
      ? `${start} – ${formatDayMonth(to)}`
      : `${formatDayMonth(from)} – ${end}`;
  }

  return {
    is24HourClock,
    formatTime,
    formatClockTime,
    formatHour,
    formatDateTime,
    formatDay,
    formatDayMonth,
    formatDate,
    formatWeekdayDate,
    formatMonthYear,
    formatMonthName,
    formatWeekday,
    formatDateRange,
  };
}
