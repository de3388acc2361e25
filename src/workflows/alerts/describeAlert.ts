import type { AlertContent } from '@/domain/alerts/alert';
import type { Site } from '@/domain/entities/site';
import { getLocalDate } from '@/domain/time/localTime';
import type { LocalNotification } from '@/services';
import type { Localization } from '@/translations/localization';

/** Times are in the site's time zone. */
export function describeAlert(
  content: AlertContent,
  { name, currency, timeZone }: Site,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): Pick<LocalNotification, 'title' | 'body'> {
  const { formatDateTime, formatEnergy, formatMoney, formatPrice, formatTime } =
    formatters;

  function formatBody(): string {
    switch (content.type) {
      case 'daily_summary':
        if (content.figures === null) return t('alerts.body.noFigures');
        return t('alerts.body.daily_summary', {
          energy: formatEnergy(content.figures.productionKwh),
          savings: formatMoney(content.figures.savings, currency),
          time: formatTime(content.figures.measuredAtMs, timeZone),
        });
      case 'low_production':
        return t('alerts.body.low_production', {
          energy: formatEnergy(content.figures.productionKwh),
          expected: formatEnergy(content.expectedKwh),
          time: formatTime(content.figures.measuredAtMs, timeZone),
        });
      case 'offline':
        return t('alerts.body.offline', {
          time: formatDateTime(content.lastReadingMs, timeZone),
        });
      case 'price_spike': {
        const { startMs, endMs } = content.spike;
        const isSameDate =
          getLocalDate(startMs, timeZone) === getLocalDate(endMs, timeZone);
        const formatEnd = isSameDate ? formatTime : formatDateTime;
        return t('alerts.body.price_spike', {
          price: formatPrice(content.peakPricePerKwh, currency),
          start: formatTime(startMs, timeZone),
          end: formatEnd(endMs, timeZone),
        });
      }
    }
  }

  return {
    title: t(`alerts.heading.${content.type}`, { site: name }),
    body: formatBody(),
  };
}
