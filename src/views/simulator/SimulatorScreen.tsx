import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { Card } from '@/components/Card';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { NumberField } from '@/components/forms/NumberField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { StackScreen } from '@/components/screens/StackScreen';
import { ActiveSiteGate } from '@/components/site/ActiveSiteGate';
import type { DatabaseReader } from '@/database/createDatabase';
import type { Scenario } from '@/domain/entities/scenario';
import { SCENARIO_RANGES } from '@/domain/entities/scenario';
import { simulateUpgrade } from '@/domain/simulator/simulateUpgrade';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectSiteScenarios } from '@/slices/scenarios';

import { BasisCard } from './BasisCard';
import { EquipmentFields } from './EquipmentFields';
import { EstimateBadge } from './EstimateBadge';
import { loadBaseline } from './loadBaseline';
import { ResultCard } from './ResultCard';
import { ResultFooter } from './ResultFooter';
import { SaveScenarioDialog } from './scenarios/SaveScenarioDialog';
import { ScenarioListDialog } from './scenarios/ScenarioListDialog';
import { useUpgradeForm } from './useUpgradeForm';

function Simulator() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const site = useActiveSite();
  const today = useToday(site.timeZone);
  const baseline = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => loadBaseline(reader, site, today),
      [site, today],
    ),
  );
  const { form, upgrade, isValid, resetFields } = useUpgradeForm(site);
  const { isDirty } = form.formState;
  const { discardDialog } = useDiscardConfirmation(isDirty);
  const scenarios = useAppSelector(state =>
    selectSiteScenarios(state, site.id),
  );
  const [activeScenarioId, setActiveScenarioId] = useState<string | null>(null);
  const [dialog, setDialog] = useState<'save' | 'list' | null>(null);

  const activeScenario =
    scenarios.find(({ id }) => id === activeScenarioId) ?? null;
  const simulation = simulateUpgrade(baseline, upgrade);
  const requestSave = form.handleSubmit(() => {
    setDialog('save');
  });

  function closeDialog() {
    setDialog(null);
  }

  function openScenario(scenario: Scenario) {
    setActiveScenarioId(scenario.id);
    resetFields(scenario);
    closeDialog();
  }

  return (
    <StackScreen
      title={t('simulator.title')}
      subtitle={activeScenario?.name}
      actions={
        <LabeledIconButton
          icon="bookmark-multiple-outline"
          label={t('simulator.scenarios.title')}
          onPress={() => setDialog('list')}
        />
      }
      footer={
        <ResultFooter
          simulation={simulation}
          currency={site.currency}
          isValid={isValid}
          onSave={() => void requestSave()}
        />
      }
    >
      <EstimateBadge baseline={baseline} />
      <ResultCard simulation={simulation} currency={site.currency} />
      <Card>
        <EquipmentFields
          equipment="panels"
          site={site}
          form={form}
          upgrade={upgrade}
        />
      </Card>
      <Card>
        <EquipmentFields
          equipment="battery"
          site={site}
          form={form}
          upgrade={upgrade}
        />
      </Card>
      <Card>
        <NumberField
          control={form.control}
          name="priceChangePct"
          label={t('simulator.fields.priceChange')}
          range={SCENARIO_RANGES.priceChangePct}
          unit="%"
        />
      </Card>
      <BasisCard baseline={baseline} currency={site.currency} />
      {dialog === 'save' && (
        <SaveScenarioDialog
          values={{
            ...upgrade,
            siteId: site.id,
            paybackYears: simulation.bestCase.paybackYears,
          }}
          activeScenario={activeScenario}
          onSaved={scenario => {
            openScenario(scenario);
            showSnackbar(t('simulator.scenarios.saved'));
          }}
          onDismiss={closeDialog}
        />
      )}
      {dialog === 'list' && (
        <ScenarioListDialog
          scenarios={scenarios}
          hasUnsavedChanges={isDirty}
          onOpen={openScenario}
          onDismiss={closeDialog}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}

export function SimulatorScreen() {
  return (
    <ActiveSiteGate>
      <Simulator />
    </ActiveSiteGate>
  );
}
