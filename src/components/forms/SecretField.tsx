import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';

import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

export function SecretField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      accessory={
        <LabeledIconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="onSurfaceVariant"
          label={t(isRevealed ? 'common.field.hide' : 'common.field.show', {
            label: props.label,
          })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
