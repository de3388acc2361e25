import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSite } from '@test/builders';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderReports } from '@test/screens/renderReports';

jest.mock('@/log');

/** Starts a PDF export that stays in native printing until `finishPrinting`. */
async function startPrinting() {
  const { services } = await renderReports();
  let resolveUri;
  services.pdfPrinter.printToFile.mockReturnValueOnce(
    new Promise(resolve => {
      resolveUri = resolve;
    }),
  );
  await pressButton('Share PDF');
  await waitFor(() =>
    expect(services.pdfPrinter.printToFile).toHaveBeenCalled(),
  );

  return {
    services,
    finishPrinting: () => act(() => resolveUri('memory:///report.pdf')),
  };
}

it.each([
  ['Share PDF', 'pdf'],
  ['Share CSV', 'csv'],
])(
  '"%s" shares a file whose name has no path separator',
  async (label, format) => {
    const { services } = await renderReports({
      sites: [buildSite({ name: '<b>=1+1/../x' })],
    });

    await pressButton(label);

    await waitFor(() =>
      expect(services.files.sharedFiles).toMatchObject([
        { format, name: `Sunvane-b-1-1-x_2026-06-01_2026-06-15.${format}` },
      ]),
    );
  },
);

it('shows progress while the file is created', async () => {
  await startPrinting();

  expect(
    screen.getByRole('progressbar', { name: 'Creating your file' }),
  ).toHaveAccessibilityValue({ now: 80 });
});

it('disables both buttons while the file is created', async () => {
  await startPrinting();

  expect(
    screen.getAllByRole('button', { name: /^Share/, disabled: true }),
  ).toHaveLength(2);
});

it.each([
  ['Cancel', () => pressButton('Cancel')],
  ['a change of the period', () => selectOption('All time')],
  ['leaving the screen', () => screen.unmount()],
])('shares nothing after %s', async (_description, interruptExport) => {
  const { services, finishPrinting } = await startPrinting();

  await interruptExport();
  await finishPrinting();

  expect(services.files.shareFile).not.toHaveBeenCalled();
});

it('releases the wake lock after Cancel', async () => {
  const { services } = await startPrinting();
  const releaseWakeLock = services.device.keepScreenAwake.mock.results[0].value;

  await pressButton('Cancel');

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

it('can export again after Cancel', async () => {
  const { services } = await startPrinting();
  await pressButton('Cancel');

  await pressButton('Share CSV');

  await waitFor(() =>
    expect(services.files.sharedFiles).toMatchObject([{ format: 'csv' }]),
  );
});

it.each(['Share PDF', 'Share CSV'])(
  '"%s" asks to free up space on a full disk',
  async label => {
    const { services } = await renderReports();
    services.storage.fillDisk();

    await pressButton(label);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Free up some space/,
    );
  },
);

it('reports a share sheet that fails to open', async () => {
  const { services } = await renderReports();
  services.files.shareFile.mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Share CSV');

  expect(await screen.findByText("Couldn't share the file")).toBeOnTheScreen();
});
