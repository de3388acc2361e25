import lookUpTimeZone from '@photostructure/tz-lookup';
import { round } from 'es-toolkit/math/round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { LocationResult } from '@/services';
import type { SystemForm } from '@/views/siteSetup/useSystemForm';
import { USER_INPUT_OPTIONS } from '@/views/siteSetup/useSystemForm';

import { parseCoordinates } from './parseCoordinates';

/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5;

export type LocationInput = ReturnType<typeof useLocationInput>;

/** Fills in the coordinates of `form`, and the time zone until the user selects one. */
export function useLocationInput(form: SystemForm) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { formatNumberInput } = useFormatters();
  const [status, setStatus] = useState<
    LocationResult['status'] | 'idle' | 'pending'
  >('idle');

  function findTimeZone() {
    const coordinates = parseCoordinates(form.getValues(), t);
    return coordinates ? lookUpTimeZone(coordinates.lat, coordinates.lon) : '';
  }

  const [isTimeZoneCustom, setIsTimeZoneCustom] = useState(
    () => form.getValues('timeZone') !== findTimeZone(),
  );

  /** Valid coordinates clear a failure status and determine the time zone. */
  function handleCoordinateChange() {
    const timeZone = findTimeZone();
    if (!timeZone) return;
    if (status !== 'pending') setStatus('idle');
    if (!isTimeZoneCustom)
      form.setValue('timeZone', timeZone, USER_INPUT_OPTIONS);
  }

  function setCoordinates(coordinates: Coordinates) {
    for (const axis of ['lat', 'lon'] as const) {
      const degrees = round(coordinates[axis], COORDINATE_DIGIT_COUNT);
      form.setValue(axis, formatNumberInput(degrees), USER_INPUT_OPTIONS);
    }
    handleCoordinateChange();
  }

  async function requestCoordinates(): Promise<Coordinates | null> {
    setStatus('pending');
    const result = await location.requestLocation();
    setStatus(result.status);
    if (result.status !== 'found') return null;
    setCoordinates(result.coordinates);
    return result.coordinates;
  }

  return {
    status,
    requestCoordinates,
    setCoordinates,
    handleCoordinateChange,
    markTimeZoneCustom: () => setIsTimeZoneCustom(true),
  };
}
