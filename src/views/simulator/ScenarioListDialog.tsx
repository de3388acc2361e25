import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import type { Scenario } from '@/domain/entities/scenario';
import { SPACING } from '@/theme/tokens';

import { ScenarioRow } from './ScenarioRow';

interface ScenarioListDialogProps {
  scenarios: Scenario[];
  /** Opening a scenario then needs a confirmation. */
  hasUnsavedChanges: boolean;
  onOpen: (scenario: Scenario) => void;
  onDismiss: () => void;
}

export function ScenarioListDialog({
  scenarios,
  hasUnsavedChanges,
  onOpen,
  onDismiss,
}: ScenarioListDialogProps) {
  const { t } = useTranslation();
  const [pendingScenario, setPendingScenario] = useState<Scenario | null>(null);

  return (
    <AppDialog
      visible
      title={t('simulator.scenarios.title')}
      onDismiss={onDismiss}
    >
      {scenarios.length === 0 ? (
        <EmptyState
          illustration="document"
          message={t('simulator.scenarios.empty')}
        />
      ) : (
        <View style={styles.list}>
          <ListGroup hasIcons={false}>
            {scenarios.map(scenario => (
              <ScenarioRow
                key={scenario.id}
                scenario={scenario}
                onPress={() => {
                  if (hasUnsavedChanges) setPendingScenario(scenario);
                  else onOpen(scenario);
                }}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {pendingScenario && (
        <DiscardDialog
          visible
          onConfirm={() => {
            onOpen(pendingScenario);
          }}
          onDismiss={() => {
            setPendingScenario(null);
          }}
        />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' padding, which aligns their text with the title.
  list: { marginHorizontal: -SPACING.lg },
});
