import type { Scenario } from '@/domain/entities/scenario';
import { scenarioSchema } from '@/domain/entities/scenario';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { removeScenario, upsertScenario } from '@/slices/scenarios';
import type { AppThunk } from '@/store';
import { flushState } from '@/workflows/storage/flushState';

export type ScenarioValues = Omit<Scenario, 'id' | 'createdAt'>;

/** Replaces `original`, or adds a scenario when it is null. Rejects, and changes nothing, when storing fails. */
export function saveScenario(
  values: ScenarioValues,
  original: Scenario | null,
): AppThunk<Promise<Scenario>> {
  return async (dispatch, _getState, { clock, random }) => {
    const scenario = scenarioSchema.parse({
      ...values,
      id: original?.id ?? random.createId(),
      createdAt: original?.createdAt ?? toIsoDateTime(clock.getNowMs()),
    });

    dispatch(upsertScenario(scenario));
    try {
      await dispatch(flushState());
    } catch (error) {
      dispatch(
        original ? upsertScenario(original) : removeScenario(scenario.id),
      );
      throw error;
    }
    return scenario;
  };
}
