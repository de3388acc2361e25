import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { NoHistoryState } from '@/components/history/NoHistoryState';
import { PeriodStepper } from '@/components/period/PeriodStepper';
import { usePeriod } from '@/components/period/usePeriod';
import { Screen } from '@/components/screens/Screen';
import { ScreenHeader } from '@/components/screens/ScreenHeader';
import { TabScreen } from '@/components/screens/TabScreen';
import { PERIOD_UNITS } from '@/domain/history/period';
import { useActiveSite } from '@/hooks/useActiveSite';

import { PeriodDetails } from './PeriodDetails';
import { ShareButton } from './ShareButton';
import { useDrillDown } from './useDrillDown';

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
