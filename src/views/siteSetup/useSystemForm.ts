import { IANAZone } from 'luxon';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createFormResolver } from '@/components/forms/createFormResolver';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import type { Site } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';

import type { CoordinateAxis } from './location/parseCoordinates';
import { parseCoordinate } from './location/parseCoordinates';

export type SystemForm = ReturnType<typeof useSystemForm>;
export type SystemValues = Pick<
  Site,
  'name' | 'capacityKwp' | 'tiltDeg' | 'azimuthDeg' | 'lat' | 'lon' | 'timeZone'
>;

/** Options for `setValue` that mark the field dirty and validate it. */
export const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The fields that describe the panels and their location. */
export function useSystemForm(site?: Site) {
  const { t } = useTranslation();
  const { createTextSchema, createNumberSchema } = useFieldSchemas();
  const { formatNumberInput } = useFormatters();

  function createCoordinateSchema(axis: CoordinateAxis) {
    return z
      .string()
      .transform(text => parseCoordinate(text, axis, t))
      .pipe(z.number(t(`siteForm.invalid.${axis}`)));
  }

  function formatOptionalInput(value: number | undefined) {
    return value === undefined ? '' : formatNumberInput(value);
  }

  const schema = z.object({
    name: createTextSchema(),
    capacityKwp: createNumberSchema(SITE_RANGES.capacityKwp, 'kWp'),
    tiltDeg: createNumberSchema(SITE_RANGES.tiltDeg, '°'),
    azimuthDeg: createNumberSchema(SITE_RANGES.azimuthDeg, '°'),
    lat: createCoordinateSchema('lat'),
    lon: createCoordinateSchema('lon'),
    timeZone: createTextSchema().refine(
      name => IANAZone.isValidZone(name),
      t('siteForm.invalid.timeZone'),
    ),
  });

  return useForm({
    resolver: createFormResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      name: site?.name ?? '',
      capacityKwp: formatOptionalInput(site?.capacityKwp),
      tiltDeg: formatOptionalInput(site?.tiltDeg),
      azimuthDeg: formatOptionalInput(site?.azimuthDeg),
      lat: formatOptionalInput(site?.lat),
      lon: formatOptionalInput(site?.lon),
      timeZone: site?.timeZone ?? '',
    },
  });
}
