import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { SPACING } from '@/theme/tokens';

interface OptionChipsProps<Option> {
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function OptionChips<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: OptionChipsProps<Option>) {
  return (
    <View style={styles.row}>
      {options.map(option => (
        <Chip
          key={option}
          compact
          mode={option === selectedOption ? 'flat' : 'outlined'}
          selected={option === selectedOption}
          onPress={() => onSelect(option)}
        >
          {option}
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
