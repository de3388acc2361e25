import { useEffect } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Quantity } from '@/components/figures/Quantity';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** Keeps the display on, because locking the phone would suspend the task. */
export function TaskProgress({ label, progress }: TaskProgressProps) {
  const { device } = useServices();
  const { formatPercentParts } = useFormatters();
  const progressPct = progress * 100;

  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <>
      <View aria-hidden>
        <Quantity size={36} {...formatPercentParts(progressPct)} />
      </View>
      <ProgressBar label={label} progressPct={progressPct} />
    </>
  );
}
