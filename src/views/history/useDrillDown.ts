import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { PeriodSelection } from '@/components/period/usePeriod';
import type { IsoDate } from '@/domain/entities/primitives';

interface DrillDownLevel extends PeriodSelection {
  parent?: DrillDownLevel;
}

/** The selected period, and the periods that back returns to. */
export function useDrillDown() {
  const [level, setLevel] = useState<DrillDownLevel>({
    unit: 'month',
    date: null,
  });
  const { parent } = level;

  useFocusEffect(
    useCallback(() => {
      if (!parent || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setLevel(parent);
          return true;
        },
      );
      return () => subscription.remove();
    }, [parent]),
  );

  return {
    selection: level,
    resetSelection: (selection: PeriodSelection) => setLevel(selection),
    selectDate: (date: IsoDate) => setLevel({ ...level, date }),
    openChildPeriod: (date: IsoDate) =>
      setLevel({
        unit: level.unit === 'year' ? 'month' : 'day',
        date,
        parent: level,
      }),
    openParentPeriod: parent && (() => setLevel(parent)),
  };
}
