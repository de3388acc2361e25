import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/dialogs/ChoiceDialog';
import { DialogRow } from '@/components/lists/DialogRow';
import { settingsSchema } from '@/domain/entities/settings';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/slices/settings';
import { getLocalization } from '@/translations/localization';

import { useSetting } from './useSetting';

const EXAMPLE_ENERGY_KWH = 9850;

export function UnitsRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  const settings = useAppSelector(selectSettings);
  const [units, setUnits] = useSetting('units');
  const options = settingsSchema.shape.units.options.map(value => {
    const { formatters } = getLocalization(
      { ...settings, units: value },
      device.getLocale(),
    );
    return {
      value,
      label: t(`settings.units.${value}`),
      description: t('settings.units.example', {
        energy: formatters.formatEnergy(EXAMPLE_ENERGY_KWH),
      }),
    };
  });

  return (
    <DialogRow
      icon="lightning-bolt-outline"
      title={t('settings.units.title')}
      value={t(`settings.units.${units}`)}
      renderDialog={dialog => (
        <ChoiceDialog
          {...dialog}
          options={options}
          value={units}
          onSelect={setUnits}
        />
      )}
    />
  );
}
