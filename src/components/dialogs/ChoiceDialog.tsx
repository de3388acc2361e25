import { View } from 'react-native';

import { RadioRow } from '@/components/lists/RadioRow';

import type { AppDialogProps, DialogProps } from './AppDialog';
import { AppDialog } from './AppDialog';

export interface ChoiceOption<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceDialogProps<Value>
  extends DialogProps, Pick<AppDialogProps, 'action' | 'dismissLabel'> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  /** A selection calls `onDismiss` first, then `onSelect`. */
  onSelect: (value: Value) => void;
}

export function ChoiceDialog<Value extends string | number>({
  options,
  value,
  onSelect,
  ...dialog
}: ChoiceDialogProps<Value>) {
  return (
    <AppDialog {...dialog}>
      <View role="radiogroup">
        {options.map(option => (
          <RadioRow
            key={option.value}
            label={option.label}
            description={option.description}
            checked={option.value === value}
            onPress={() => {
              dialog.onDismiss();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}
