import { useTranslation } from 'react-i18next';

import { SIGNED_KEYBOARD_TYPE } from '@/components/forms/NumberField';
import { OutlinedInput } from '@/components/forms/OutlinedInput';
import { useStringField } from '@/components/forms/useStringField';
import type { SystemForm } from '@/views/siteSetup/useSystemForm';

import type { CoordinateAxis } from './parseCoordinates';
import { parseCoordinatePair } from './parseCoordinates';
import type { LocationInput } from './useLocationInput';

interface CoordinateFieldProps {
  form: SystemForm;
  location: LocationInput;
  axis: CoordinateAxis;
}

/** Distributes a pair over both fields: at once when pasted, on blur when typed. */
export function CoordinateField({
  form,
  location,
  axis,
}: CoordinateFieldProps) {
  const { t } = useTranslation();
  const field = useStringField({ control: form.control, name: axis });

  function changeText(text: string) {
    const isPasted = text.length > field.value.length + 1;
    const pair = isPasted ? parseCoordinatePair(text, t) : null;
    if (pair) {
      location.setCoordinates(pair);
    } else {
      field.onChangeText(text);
      location.handleCoordinateChange();
    }
  }

  function finishEditing() {
    const pair = parseCoordinatePair(field.value, t);
    if (pair) location.setCoordinates(pair);
    field.onBlur();
  }

  return (
    <OutlinedInput
      {...field}
      label={t(`siteForm.${axis}`)}
      unit="°"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      onChangeText={changeText}
      onBlur={finishEditing}
    />
  );
}
