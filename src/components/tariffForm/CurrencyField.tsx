import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchDialog } from '@/components/dialogs/SearchDialog';
import { PickerButton } from '@/components/forms/PickerButton';
import { useStringField } from '@/components/forms/useStringField';
import { useFormatters } from '@/hooks/useFormatters';

import { listCurrencyOptions } from './currencies';
import type { TariffForm } from './useTariffForm';

export function CurrencyField({ control }: Pick<TariffForm, 'control'>) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { value, onChangeText } = useStringField({ control, name: 'currency' });
  const [isOpen, setIsOpen] = useState(false);
  // Each option creates an Intl.NumberFormat, so the list is built on demand.
  const options = useMemo(
    () => (isOpen ? listCurrencyOptions(locale) : []),
    [isOpen, locale],
  );

  return (
    <>
      <PickerButton
        label={t('tariff.currency')}
        value={value}
        onPress={() => setIsOpen(true)}
      />
      <SearchDialog
        visible={isOpen}
        title={t('tariff.currency')}
        options={options}
        value={value}
        onSelect={onChangeText}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
