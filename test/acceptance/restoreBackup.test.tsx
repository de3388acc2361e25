import { screen } from '@testing-library/react-native';

import { darkColors, lightColors } from '@/theme/colors';
import {
  pressButton,
  selectOption,
  selectTab,
} from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { getBackupText, OLD_DATA_SEED } from '@test/stores/backups';

describe('acceptance check 10: a light-theme backup in a dark-theme app', () => {
  beforeEach(async () => {
    const backupText = await getBackupText();
    const { services } = await renderApp(OLD_DATA_SEED);
    services.files.setPickedFile(backupText);
    await selectTab('More');
    await pressButton(/^Settings/);
    await pressButton(/^Backup and restore/);
    await pressButton('Restore backup');
  });

  it('a restore switches to the light theme at once', async () => {
    expect(await screen.findByText('Restore this backup?')).toHaveStyle({
      color: darkColors.onSurface,
    });

    await pressButton('Restore');
    await screen.findByText('Backup restored.');

    expect(screen.getByText('Home roof')).toHaveStyle({
      color: lightColors.onSurface,
    });
  });

  it('a restore ends on the Dashboard, which asks for the keys', async () => {
    await pressButton('Restore');

    expect(
      await screen.findByRole('button', { name: 'Enter keys' }),
    ).toBeVisible();
  });

  it('the restored history appears', async () => {
    await pressButton('Restore');
    await screen.findByText('Backup restored.');

    await selectTab('History');
    await selectOption('Month');

    expect(await screen.findByLabelText(/^Produced, 40/)).toBeVisible();
  });
});
