import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { getBackupText, OLD_DATA_SEED } from '@test/stores/backups';
import { createTestStore } from '@test/stores/createTestStore';

jest.mock('@/log');

const FAULT_INJECTORS = {
  locked: storage => storage.setOpenResult('locked'),
  key_lost: storage => storage.setOpenResult('key_lost'),
  corrupt: storage => storage.values.set('g1/state', '{'),
  newer_format: storage =>
    storage.values.set('manifest', '{"formatVersion":99,"generation":1}'),
  unavailable: storage =>
    jest
      .spyOn(storage, 'openStorage')
      .mockRejectedValue(new Error('No space left')),
};

/** Stores a site, then restarts the app with a storage that does not open. */
async function restartApp(status) {
  const { services } = await createTestStore(OLD_DATA_SEED);
  services.files.setPickedFile(await getBackupText());
  FAULT_INJECTORS[status](services.storage);
  await renderApp({ services });
  return services;
}

const queryButton = name => screen.queryByRole('button', { name });

it('does not offer to erase data that is only locked', async () => {
  await restartApp('locked');

  expect(screen.getByText('Unlock your phone')).toBeVisible();
  expect(queryButton(/Erase|Restore backup/)).toBeNull();
});

it.each([
  ['newer_format', 'Update Sunvane'],
  ['unavailable', "Your data can't be opened"],
])(
  'never offers to erase intact data in state %s',
  async (status, expectedTitle) => {
    await restartApp(status);

    await pressButton('Try again');

    await screen.findByText("Your data still can't be opened.");
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(queryButton(/Erase|Restore backup/)).toBeNull();
  },
);

it('opens the stored site when a retry succeeds', async () => {
  const { storage } = await restartApp('locked');
  storage.setOpenResult('ready');

  await pressButton('Try again');

  expect(await screen.findByText('Old roof')).toBeVisible();
});

it('writes nothing when a retry fails', async () => {
  const { storage } = await restartApp('key_lost');
  const writeCount = storage.getWriteCount();

  await pressButton('Try again');

  await screen.findByText("Your data still can't be opened.");
  expect(storage.getWriteCount()).toBe(writeCount);
});

it('adds no alert to the advice after the first retry of locked data', async () => {
  await restartApp('locked');

  await pressButton('Try again');

  await screen.findByText('Your data is still locked');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a second failed retry of locked data', async () => {
  await restartApp('locked');
  await pressButton('Try again');
  await screen.findByText('Your data is still locked');

  await pressButton('Try again');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /still can't be opened/,
  );
});

describe.each(['locked', 'key_lost', 'corrupt'])(
  'in state %s after a failed retry',
  status => {
    beforeEach(async () => {
      await restartApp(status);
      await pressButton('Try again');
    });

    it('returns to Welcome after a confirmed erasure', async () => {
      await pressButton('Erase and start again');
      await pressButton('Erase');

      expect(
        await screen.findByRole('button', { name: 'Add site' }),
      ).toBeVisible();
    });

    it('opens the Dashboard after a restore', async () => {
      await pressButton('Restore backup');
      await pressButton('Restore');

      await screen.findByText('Backup restored.');
      expect(screen.getByText('Home roof')).toBeVisible();
    });
  },
);

it('erases nothing before a restore is confirmed', async () => {
  const { storage } = await restartApp('key_lost');
  const expectedValues = new Map(storage.values);

  await pressButton('Restore backup');

  await screen.findByText('Restore this backup?');
  expect(storage.values).toEqual(expectedValues);
});

it('keeps data that became readable before the erasure was confirmed', async () => {
  const { storage } = await restartApp('key_lost');
  await pressButton('Erase and start again');
  storage.setOpenResult('ready');

  await pressButton('Erase');

  expect(await screen.findByText('Old roof')).toBeVisible();
});
