import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { Notice } from '@/components/feedback/Notice';
import { DateInput } from '@/components/forms/DateInput';
import { RadioRow } from '@/components/lists/RadioRow';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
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
  const today = useToday(site.timeZone);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('fromDate');
  const [fromDate, setFromDate] = useState(today);
  const replacesLaterTariff =
    scope === 'fromDate' &&
    site.earlierTariffs.some(({ lastDate }) => lastDate >= fromDate);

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
        <DateInput
          label={t('tariff.scope.firstDay')}
          value={fromDate}
          bounds={{ from: site.installDate, to: today }}
          onChange={setFromDate}
        />
      )}
      {replacesLaterTariff && (
        <Notice tone="warning" title={t('tariff.scope.replacesLater')} />
      )}
    </AppDialog>
  );
}
