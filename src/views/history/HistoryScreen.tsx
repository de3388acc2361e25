import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { NoHistoryState } from '@/components/history/NoHistoryState';
import { PeriodStepper } from '@/components/period/PeriodStepper';
import { usePeriod } from '@/components/period/usePeriod';
import { TabScreen } from '@/components/screens/TabScreen';
import { PERIOD_UNITS } from '@/domain/history/period';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useSiteSubtitle } from '@/hooks/useSiteSubtitle';

import { PeriodDetails } from './PeriodDetails';
import { ShareButton } from './ShareButton';
import { useDrillDown } from './useDrillDown';

export function HistoryScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const subtitle = useSiteSubtitle();
  const {
    selection,
    resetSelection,
    selectDate,
    openChildPeriod,
    openParentPeriod,
  } = useDrillDown();
  const periodProps = usePeriod(selection);
  const title = t('navigation.history');

  if (!periodProps) {
    return (
      <TabScreen title={title} subtitle={subtitle}>
        <NoHistoryState siteId={site.id} />
      </TabScreen>
    );
  }

  const { period, historyRange } = periodProps;
  const isCurrentPeriod = period.range.to >= historyRange.to;

  return (
    <TabScreen
      title={title}
      subtitle={subtitle}
      actions={<ShareButton {...periodProps} />}
      onBack={openParentPeriod}
    >
      <SegmentedControl
        label={t('history.period')}
        options={PERIOD_UNITS.map(unit => ({
          value: unit,
          label: t(`history.units.${unit}`),
        }))}
        value={selection.unit}
        onChange={unit =>
          resetSelection({ unit, date: isCurrentPeriod ? null : period.date })
        }
      />
      <PeriodStepper {...periodProps} onSelectDate={selectDate} />
      <PeriodDetails {...periodProps} onBarPress={openChildPeriod} />
    </TabScreen>
  );
}
