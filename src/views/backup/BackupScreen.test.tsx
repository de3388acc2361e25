import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import { BACKUP_SEED } from '@test/stores/backups';

import { BackupScreen } from './BackupScreen';

jest.mock('@/log');

async function renderScreen() {
  const { services } = await renderWithProviders(<BackupScreen />, BACKUP_SEED);
  return services;
}

it('says that the file is not encrypted', async () => {
  await renderScreen();

  expect(screen.getByText("The file isn't encrypted")).toBeVisible();
});

it("shows the dates of a site's history", async () => {
  await renderScreen();

  expect(screen.getByText(/^13 Jun.*14 Jun 2026$/)).toBeVisible();
});

it('opens the share sheet with the backup', async () => {
  const { files } = await renderScreen();

  await pressButton('Create backup');

  await waitFor(() =>
    expect(files.sharedFiles).toMatchObject([
      { name: 'sunvane-backup-2026-06-15.json', format: 'json' },
    ]),
  );
});

describe('while the backup is written', () => {
  async function startBackup() {
    const { files } = await renderScreen();
    jest.useFakeTimers();
    await fireEvent.press(
      screen.getByRole('button', { name: 'Create backup' }),
    );
    return files;
  }

  afterEach(() => jest.useRealTimers());

  it('ignores a second tap', async () => {
    const files = await startBackup();

    await fireEvent.press(
      screen.getByRole('button', { name: 'Create backup' }),
    );
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(files.sharedFiles).toHaveLength(1);
  });

  it('leaves no file after Cancel', async () => {
    const files = await startBackup();

    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(files.listExportFileNames()).toEqual([]);
  });
});

it('explains a full disk', async () => {
  const { files } = await renderScreen();
  jest.spyOn(files, 'createExportFile').mockImplementation(() => {
    throw new Error('No space left');
  });

  await pressButton('Create backup');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Free up some space/,
  );
});

it('says when damaged days were left out', async () => {
  const { storage } = await renderScreen();
  storage.values.set('g1/readings/site-1/2026-06-01', '{');

  await pressButton('Create backup');

  expect(
    await screen.findByText('Part of your history was left out'),
  ).toBeVisible();
});
