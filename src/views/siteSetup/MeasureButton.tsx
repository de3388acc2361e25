import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import type { StackProps } from '@/views/navigation/routes';

import { parseCoordinates } from './location/parseCoordinates';
import type { LocationInput } from './location/useLocationInput';
import type { SystemForm } from './useSystemForm';
import { USER_INPUT_OPTIONS } from './useSystemForm';

type ScreenProps = StackProps<'SiteSetup'>;

interface MeasureButtonProps {
  form: SystemForm;
  location: LocationInput;
}

/** Opens the Orientation screen and writes the angles that it returns to `form`. */
export function MeasureButton({ form, location }: MeasureButtonProps) {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const measured = useRoute<ScreenProps['route']>().params?.measured;
  const { setValue } = form;

  useEffect(() => {
    if (!measured) return;
    const { tiltDeg, azimuthDeg } = measured;
    setValue('tiltDeg', formatNumberInput(tiltDeg), USER_INPUT_OPTIONS);
    if (azimuthDeg !== null)
      setValue('azimuthDeg', formatNumberInput(azimuthDeg), USER_INPUT_OPTIONS);
    // Otherwise a return to this step would overwrite later edits.
    navigation.setParams({ measured: undefined });
  }, [measured, setValue, formatNumberInput, navigation]);

  /** The device location never replaces typed text, even if that is invalid. */
  function resolveCoordinates() {
    const { lat, lon } = form.getValues();
    return lat || lon
      ? parseCoordinates({ lat, lon }, t)
      : location.requestCoordinates();
  }

  const measurement = useAsyncAction(async () => {
    // The magnetic declination, and so true north, depends on the coordinates.
    const coordinates = await resolveCoordinates();
    if (!navigation.isFocused()) return;
    if (coordinates) {
      navigation.navigate('Orientation', { coordinates });
    } else {
      showSnackbar(t('siteForm.measureNeedsLocation'));
      form.setFocus('lat');
    }
  });

  return (
    <PillButton
      variant="tonal"
      size="small"
      icon="compass-outline"
      label={t('siteForm.measure')}
      loading={measurement.isPending}
      onPress={measurement.start}
    />
  );
}
