import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchInput } from '@/components/forms/SearchInput';
import { ListRow } from '@/components/lists/ListRow';
import { StackScreen } from '@/components/screens/StackScreen';
import { SPACING } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';

import type { PackageLicense } from './packageLicenses';
import { getLicenseText, searchPackages } from './packageLicenses';

function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

export function PackageLicensesScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<PackageLicense | null>(null);
  const matches = searchPackages(query);
  useAnnouncement(matches.length === 0 ? t('common.noMatches') : null);

  function showLicense(packageLicense: PackageLicense) {
    Keyboard.dismiss();
    setSelection(packageLicense);
  }

  return (
    <StackScreen title={t('about.licenses.title')} scrollable={false}>
      <Card style={styles.card}>
        <View style={styles.search}>
          <SearchInput value={query} onChangeText={setQuery} />
        </View>
        <FlashList
          // Each search starts at the top of its results.
          key={query}
          data={matches}
          keyExtractor={item => item.name}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              value={item.license}
              onPress={() => showLicense(item)}
            />
          )}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <EmptyState illustration="search" message={t('common.noMatches')} />
          }
        />
      </Card>
      {selection && (
        <AppDialog
          visible
          title={selection.name}
          onDismiss={() => setSelection(null)}
        >
          <AppText variant="caption" style={FONTS.regular}>
            {getLicenseText(selection)}
          </AppText>
        </AppDialog>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm, padding: 0, overflow: 'hidden' },
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  divider: { marginHorizontal: SPACING.lg },
});
