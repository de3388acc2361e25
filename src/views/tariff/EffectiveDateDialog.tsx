import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { PickerButton } from '@/components/forms/PickerButton';
import { RadioRow } from '@/components/lists/RadioRow';
import { DatePickerDialog } from '@/components/pickers/DatePickerDialog';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

const SCOPES = ['fromDate', 'allHistory'] as const;

interface EffectiveDateDialogProps {
  site: Site;
  /** Receives null for all history. */
  onConfirm: (fromDate: IsoDate | null) => void;
  onDismiss: () => void;
}

export function EffectiveDateDialog({
  site,
  onConfirm,
  onDismiss,
}: EffectiveDateDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday(site.timeZone);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('fromDate');
  const [fromDate, setFromDate] = useState(today);
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <AppDialog
      visible
      title={t('tariff.scope.title')}
      action={{
        label: t('tariff.scope.apply'),
        onPress: () => onConfirm(scope === 'fromDate' ? fromDate : null),
      }}
      onDismiss={onDismiss}
    >
      <View role="radiogroup">
        {SCOPES.map(option => (
          <RadioRow
            key={option}
            label={t(`tariff.scope.${option}`)}
            description={t(`tariff.scope.${option}Hint`)}
            checked={option === scope}
            onPress={() => setScope(option)}
          />
        ))}
      </View>
      {scope === 'fromDate' && (
        <PickerButton
          label={t('tariff.scope.firstDay')}
          icon="calendar-blank-outline"
          value={formatDate(fromDate, 'short')}
          onPress={() => setIsPickingDate(true)}
        />
      )}
      <DatePickerDialog
        visible={isPickingDate}
        title={t('tariff.scope.firstDay')}
        value={fromDate}
        minDate={site.installDate}
        maxDate={today}
        onSelect={setFromDate}
        onDismiss={() => setIsPickingDate(false)}
      />
    </AppDialog>
  );
}
