import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array/partition';
import Fuse from 'fuse.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { SearchInput } from '@/components/forms/SearchInput';
import { RadioRow } from '@/components/lists/RadioRow';
import { SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppDialog } from './AppDialog';
import type { ChoiceDialogProps } from './ChoiceDialog';

const SEARCH_OPTIONS = {
  keys: ['label', 'description'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

type SearchListProps<Value> = Pick<
  ChoiceDialogProps<Value>,
  'options' | 'value' | 'onSelect'
>;

function SearchList<Value extends string>({
  options,
  value,
  onSelect,
}: SearchListProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => new Fuse(options, SEARCH_OPTIONS),
    [options],
  );
  const pattern = query.trim();
  const matches =
    pattern === ''
      ? partition(options, option => option.value === value).flat()
      : searchIndex.search(pattern).map(result => result.item);
  useAnnouncement(matches.length === 0 ? t('common.noMatches') : null);
  const border = { borderColor: colors.outlineVariant };

  return (
    <>
      <SearchInput value={query} onChangeText={setQuery} />
      <View role="radiogroup" style={[styles.list, border]}>
        <FlashList
          // Each search starts at the top of its results.
          key={pattern}
          data={matches}
          keyExtractor={option => option.value}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <RadioRow
              label={item.label}
              description={item.description}
              checked={item.value === value}
              onPress={() => onSelect(item.value)}
            />
          )}
          ListEmptyComponent={
            <AppText
              color="onSurfaceVariant"
              align="center"
              style={styles.emptyText}
            >
              {t('common.noMatches')}
            </AppText>
          }
        />
      </View>
    </>
  );
}

/** A `ChoiceDialog` for long lists. It lists the current value first. */
export function SearchDialog<Value extends string>({
  options,
  value,
  onSelect,
  ...dialog
}: ChoiceDialogProps<Value>) {
  return (
    <AppDialog {...dialog} scrollable={false}>
      <SearchList
        options={options}
        value={value}
        onSelect={selectedValue => {
          dialog.onDismiss();
          onSelect(selectedValue);
        }}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    // Ends inside a row, which shows that the list scrolls.
    height: 370,
    // Cancels the dialog's padding, so the borders reach its edges.
    marginHorizontal: -SPACING.xl,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  listContent: { paddingHorizontal: SPACING.xl },
  emptyText: { paddingVertical: SPACING.xl },
});
