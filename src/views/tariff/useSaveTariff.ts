import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import type { TariffFormOutput } from '@/components/tariffForm/useTariffForm';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { tariffSchema } from '@/domain/entities/site';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { savePriceToken } from '@/workflows/prices/priceToken';
import { editSite } from '@/workflows/sites/editSite';
import { changeTariff } from '@/workflows/tariff/changeTariff';

/** A change of prices stays in `unconfirmedValues` until `saveValues` gets its date. */
export function useSaveTariff(site: Site, onSaved: () => void) {
  const dispatch = useAppDispatch();
  const [unconfirmedValues, setUnconfirmedValues] =
    useState<TariffFormOutput | null>(null);

  function hasPriceChange({ tariff, currency }: TariffFormOutput) {
    return (
      currency !== site.currency || !isEqual(tariff, tariffSchema.parse(site))
    );
  }

  const saving = useAsyncAction(
    async (values: TariffFormOutput, fromDate: IsoDate | null) => {
      const { tariff, token, ...siteChanges } = values;
      setUnconfirmedValues(null);
      if (token) await dispatch(savePriceToken(token));
      if (hasPriceChange(values))
        await dispatch(changeTariff({ siteId: site.id, tariff, fromDate }));
      await dispatch(editSite(site.id, siteChanges));
      onSaved();
    },
  );

  function submitValues(values: TariffFormOutput) {
    if (hasPriceChange(values)) setUnconfirmedValues(values);
    else saving.start(values, null);
  }

  return {
    submitValues,
    unconfirmedValues,
    saveValues: saving.start,
    cancelSave: () => setUnconfirmedValues(null),
    isSaving: saving.isPending,
  };
}
