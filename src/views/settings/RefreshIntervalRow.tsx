import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { DialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { SliderField } from '@/components/forms/SliderField';
import { DialogRow } from '@/components/lists/DialogRow';
import { REFRESH_MIN_RANGE } from '@/domain/entities/settings';

import { useSetting } from './useSetting';

const STEP_MIN = 5;

function RefreshIntervalDialog(dialog: DialogProps) {
  const { t } = useTranslation();
  const [refreshMin, setRefreshMin] = useSetting('refreshMin');
  const [draftMin, setDraftMin] = useState(refreshMin);

  function saveInterval() {
    setRefreshMin(draftMin);
    dialog.onDismiss();
  }

  return (
    <AppDialog
      {...dialog}
      action={{ label: t('common.save'), onPress: saveInterval }}
    >
      <SliderField
        label={t('settings.refresh.slider')}
        value={draftMin}
        quantity={{ value: String(draftMin), unit: t('settings.refresh.unit') }}
        range={REFRESH_MIN_RANGE}
        step={STEP_MIN}
        onChange={setDraftMin}
      />
      <AppText variant="caption">{t('settings.refresh.note')}</AppText>
    </AppDialog>
  );
}

export function RefreshIntervalRow() {
  const { t } = useTranslation();
  const [refreshMin] = useSetting('refreshMin');

  return (
    <DialogRow
      icon="update"
      title={t('settings.refresh.title')}
      value={t('settings.refresh.value', { minutes: refreshMin })}
      renderDialog={dialog => <RefreshIntervalDialog {...dialog} />}
    />
  );
}
