import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';
import { SelectDialog } from '@/components/dialogs/SelectDialog';

import { PickerButton } from './PickerButton';
import type { FieldBinding } from './useStringField';
import { useStringField } from './useStringField';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldBinding<Values, Output> {
  label: string;
  hint?: string;
  /** A long list gets a search field. */
  options: readonly ChoiceOption[];
  /** Called after the form has received the user's selection. */
  onSelect?: (value: string) => void;
}

export function SelectField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  onSelect,
  ...binding
}: SelectFieldProps<Values, Output>) {
  const { value, error, onChangeText } = useStringField(binding);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        value={selectedOption?.label ?? value}
        onPress={() => setIsOpen(true)}
      />
      <SelectDialog
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={selectedValue => {
          onChangeText(selectedValue);
          onSelect?.(selectedValue);
        }}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
