import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/LabeledIconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { PERIOD_UNITS } from '@/domain/history/period';
import { useActiveSite } from '@/hooks/useActiveSite';

import { NoHistoryState } from './NoHistoryState';
import { PeriodDetails } from './PeriodDetails';
import { ShareButton } from './ShareButton';
import { PeriodStepper } from './stepper/PeriodStepper';
import { useDrillDown } from './useDrillDown';
import { usePeriod } from './usePeriod';

export function HistoryScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const { selection, resetSelection, selectDate, drillDown, goBack } =
    useDrillDown();
  const periodProps = usePeriod(selection);
  const title = t('navigation.history');

  if (!periodProps) {
    return (
      <TabScreen title={title}>
        <NoHistoryState siteId={site.id} />
      </TabScreen>
    );
  }

  const { period, historyRange } = periodProps;
  const isCurrentPeriod = period.range.to >= historyRange.to;
  const header = (
    <ScreenHeader
      title={title}
      backButton={
        goBack && (
          <LabeledIconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={goBack}
          />
        )
      }
      actions={<ShareButton {...periodProps} />}
    />
  );

  return (
    <Screen hasTabBar header={header}>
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
      <PeriodDetails {...periodProps} onOpenBar={drillDown} />
    </Screen>
  );
}
