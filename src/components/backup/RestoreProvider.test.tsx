import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import {
  getBackupText,
  OLD_DATA_SEED,
  readUserData,
} from '@test/stores/backups';

import { RestoreBackupButton } from './RestoreBackupButton';

jest.mock('@/log');

async function pickFile(text, seed = OLD_DATA_SEED) {
  const testStore = await renderWithProviders(<RestoreBackupButton />, seed);
  const initialData = readUserData(testStore);
  const file = testStore.services.files.setPickedFile(text);
  await pressButton('Restore backup');
  return { ...testStore, initialData, file };
}

it('shows the sites of a backup before it asks', async () => {
  await pickFile(await getBackupText());

  expect(await screen.findByTestId('dialog')).toHaveTextContent(
    /Home roof13 Jun.*14 Jun 2026.*Scheune SüdNo history yet/,
  );
});

it('warns that the existing data is replaced', async () => {
  await pickFile(await getBackupText());

  expect(
    await screen.findByText('This replaces all your data in Sunvane'),
  ).toBeOnTheScreen();
});

it('does not warn about replacing on a fresh install', async () => {
  await pickFile(await getBackupText(), {});

  await screen.findByText('Restore this backup?');
  expect(screen.queryByText(/replaces all/)).toBeNull();
});

it('changes nothing after Cancel', async () => {
  const app = await pickFile(await getBackupText());
  await screen.findByText('Restore this backup?');

  await pressButton('Cancel');

  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(readUserData(app)).toEqual(app.initialData);
});

it("deletes the app's unencrypted copy of the file", async () => {
  const { file } = await pickFile(await getBackupText());

  await screen.findByText('Restore this backup?');
  expect(file.discard).toHaveBeenCalled();
});

it('opens no dialog when the picker is cancelled', async () => {
  await renderWithProviders(<RestoreBackupButton />);

  await pressButton('Restore backup');

  expect(screen.queryByTestId('dialog')).toBeNull();
});

it.each([
  ['', /The file is empty/],
  ['%PDF-1.7', /isn't a Sunvane backup/],
  ['{"app":"sunvane","vers', /cut off or damaged/],
  [
    '{"app":"sunvane","version":2,"appVersion":"3.1.0"}',
    /Sunvane 3\.1\.0 made this backup/,
  ],
])('explains why %j is rejected', async (text, expectedMessage) => {
  await pickFile(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('names the field and the value that is out of range', async () => {
  await pickFile(
    (await getBackupText()).replace('"tiltDeg":35', '"tiltDeg":120'),
  );

  expect(await screen.findByText('payload.sites[0].tiltDeg')).toBeOnTheScreen();
  expect(screen.getByText('120')).toBeOnTheScreen();
});

it('says that the existing data is unchanged after a failed write', async () => {
  const { services } = await pickFile(await getBackupText());
  services.storage.failWrite(3);

  await pressButton('Restore');

  expect(
    await screen.findByText('Nothing on this phone has changed.'),
  ).toBeOnTheScreen();
});

it('restores on a retry after a failed write', async () => {
  const { services } = await pickFile(await getBackupText());
  services.storage.failWrite(3);
  await pressButton('Restore');

  await pressButton('Try again');

  expect(await screen.findByText('Backup restored.')).toBeOnTheScreen();
});
