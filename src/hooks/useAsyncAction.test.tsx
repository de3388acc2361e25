import { noop } from 'es-toolkit';

import { PillButton } from '@/components/buttons/PillButton';
import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { useAsyncAction } from './useAsyncAction';

jest.mock('@/log');

function ActionButton({ action }: { action: () => Promise<void> }) {
  const { start } = useAsyncAction(action);
  return <PillButton label="Save" onPress={() => start()} />;
}

it('ignores a second press while the action is pending', async () => {
  const action = jest.fn().mockReturnValue(new Promise(noop));
  await renderWithProviders(<ActionButton action={action} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action again after a rejection', async () => {
  const action = jest.fn().mockRejectedValue(new Error('Injected failure'));
  await renderWithProviders(<ActionButton action={action} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(action).toHaveBeenCalledTimes(2);
});
