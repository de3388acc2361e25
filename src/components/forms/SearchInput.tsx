import { useTranslation } from 'react-i18next';

import type { OutlinedInputProps } from './OutlinedInput';
import { OutlinedInput } from './OutlinedInput';

export function SearchInput(
  props: Pick<OutlinedInputProps, 'value' | 'onChangeText'>,
) {
  const { t } = useTranslation();

  return (
    <OutlinedInput
      {...props}
      label={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
