import { useState } from 'react';
import { Keyboard } from 'react-native';

import { BRANDS } from '@/api/brands';
import type { Plant } from '@/api/InverterProvider';
import type { ProviderError } from '@/api/ProviderError';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { listPlants } from '@/workflows/links/listPlants';

import type { LinkForm } from './useLinkForm';
import { getLinkInput } from './useLinkForm';

export type PlantList = ReturnType<typeof usePlantList>;

/** Loads only on request: Sungrow locks an account after five refused logins. */
export function usePlantList(
  form: LinkForm,
  onError: (error: ProviderError) => void,
) {
  const dispatch = useAppDispatch();
  const [plantsByBrand, setPlantsByBrand] = useState<
    Partial<Record<InverterBrand, Plant[]>>
  >({});
  const [openBrand, setOpenBrand] = useState<InverterBrand | null>(null);

  const request = useAsyncAction(async () => {
    const { brand, credentials } = getLinkInput(form.getValues());
    const fieldNames = BRANDS[brand].credentialFields.map(
      ({ name }) => `credentials.${brand}.${name}` as const,
    );
    if (!(await form.trigger(fieldNames, { shouldFocus: true }))) return;

    Keyboard.dismiss();
    const plants = await dispatch(listPlants(brand, credentials));
    setPlantsByBrand({ ...plantsByBrand, [brand]: plants });
    if (plants.length > 0) setOpenBrand(brand);
  }, onError);

  return {
    plantsByBrand,
    /** The brand whose plant picker is open. */
    openBrand,
    isLoading: request.isPending,
    loadPlants: request.start,
    closePicker: () => setOpenBrand(null),
  };
}
