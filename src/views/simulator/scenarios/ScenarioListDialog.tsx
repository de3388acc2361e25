import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import type { Scenario } from '@/domain/entities/scenario';
import { useAppDispatch } from '@/hooks/useStore';
import { removeScenario } from '@/slices/scenarios';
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
  const dispatch = useAppDispatch();
  const [scenarioToOpen, setScenarioToOpen] = useState<Scenario | null>(null);
  const [scenarioToDelete, setScenarioToDelete] = useState<Scenario | null>(
    null,
  );

  if (scenarioToOpen) {
    return (
      <DiscardDialog
        visible
        onConfirm={() => onOpen(scenarioToOpen)}
        onDismiss={() => setScenarioToOpen(null)}
      />
    );
  }

  if (scenarioToDelete) {
    const { id, name } = scenarioToDelete;
    return (
      <ConfirmDialog
        destructive
        visible
        title={t('simulator.scenarios.deleteTitle')}
        message={t('simulator.scenarios.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          dispatch(removeScenario(id));
          setScenarioToDelete(null);
        }}
        onDismiss={() => setScenarioToDelete(null)}
      />
    );
  }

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
                  if (hasUnsavedChanges) setScenarioToOpen(scenario);
                  else onOpen(scenario);
                }}
                onDelete={() => setScenarioToDelete(scenario)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' padding, which aligns their text with the title.
  list: { marginHorizontal: -SPACING.lg },
});
