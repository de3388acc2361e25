import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SPACING } from '@/theme/tokens';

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
      accessory={
        <View style={styles.icon}>
          <Icon name="magnify" color="onSurfaceVariant" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { marginRight: SPACING.md } });
