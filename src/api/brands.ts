import { mapValues } from 'es-toolkit/object/mapValues';

import type { InverterBrand } from '@/domain/entities/inverterLink';

import type {
  BrandDefinition,
  InverterProvider,
  ProviderOptions,
} from './InverterProvider';
import { solisBrand } from './solis/brand';
import { sungrowBrand } from './sungrow/brand';

export const BRANDS = {
  solis: solisBrand,
  sungrow: sungrowBrand,
} as const satisfies Record<InverterBrand, BrandDefinition>;

export function createInverterProviders(
  options: ProviderOptions,
): Record<InverterBrand, InverterProvider> {
  return mapValues(BRANDS, brand => brand.createProvider(options));
}
