import { useTranslation } from 'react-i18next';

import { DialogRow } from '@/components/lists/DialogRow';
import { TimePickerSheet } from '@/components/pickers/TimePickerSheet';
import type { Site } from '@/domain/entities/site';
import { getLocalTimeMs } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { saveAlertRule } from '@/workflows/alerts/saveAlertRule';

export function SummaryTimeRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const dispatch = useAppDispatch();
  const { summaryTime } = useSiteRules(site);
  const today = useToday(site.timeZone);
  const timeText = formatClockTime(summaryTime);
  const isDeviceTime =
    getLocalTimeMs(today, summaryTime, site.timeZone) ===
    getLocalTimeMs(today, summaryTime, 'system');

  return (
    <DialogRow
      icon="clock-outline"
      title={t('alerts.summaryTime')}
      value={isDeviceTime ? timeText : t('alerts.siteTime', { time: timeText })}
      renderDialog={({ visible, ...sheet }) =>
        visible && (
          <TimePickerSheet
            {...sheet}
            value={summaryTime}
            onSelect={time =>
              dispatch(saveAlertRule(site, 'daily_summary', { time }))
            }
          />
        )
      }
    />
  );
}
