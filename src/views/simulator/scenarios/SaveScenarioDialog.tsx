import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PillButton } from '@/components/buttons/PillButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { createFormResolver } from '@/components/forms/createFormResolver';
import { TextField } from '@/components/forms/TextField';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import type { Scenario } from '@/domain/entities/scenario';
import { MAX_NAME_LENGTH } from '@/domain/entities/site';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScenarioValues } from '@/workflows/scenarios/saveScenario';
import { saveScenario } from '@/workflows/scenarios/saveScenario';

interface SaveScenarioDialogProps {
  values: Omit<ScenarioValues, 'name'>;
  /** The scenario that the form shows, which the main button updates. */
  activeScenario: Scenario | null;
  onSaved: (scenario: Scenario) => void;
  onDismiss: () => void;
}

export function SaveScenarioDialog({
  values,
  activeScenario,
  onSaved,
  onDismiss,
}: SaveScenarioDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createTextSchema } = useFieldSchemas();
  const form = useForm({
    resolver: createFormResolver(z.object({ name: createTextSchema() })),
    defaultValues: { name: activeScenario?.name ?? '' },
  });
  const saving = useAsyncAction((original: Scenario | null) =>
    form.handleSubmit(async ({ name }) => {
      onSaved(await dispatch(saveScenario({ ...values, name }, original)));
    })(),
  );

  function submitName() {
    saving.start(activeScenario);
  }

  return (
    <AppDialog
      visible
      title={t('simulator.scenarios.save')}
      dismissOnBackdrop={false}
      onDismiss={onDismiss}
      action={{
        label: t(activeScenario ? 'simulator.scenarios.update' : 'common.save'),
        loading: saving.isPending,
        onPress: submitName,
      }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('simulator.scenarios.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={activeScenario === null}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {activeScenario && (
        <PillButton
          variant="text"
          size="small"
          label={t('simulator.scenarios.saveAsNew')}
          onPress={() => saving.start(null)}
        />
      )}
    </AppDialog>
  );
}
