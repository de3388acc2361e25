import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

jest.mocked(printToFileAsync).mockImplementation(async options => {
  const file = new File(Paths.cache, 'printed.pdf');
  await file.write(options?.html ?? '');
  return { uri: file.uri, numberOfPages: 1 };
});

it('prints A4 pages', async () => {
  await pdfPrinter.printToFile('<p>June</p>', 'report.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

it('ignores the system font scale', async () => {
  await pdfPrinter.printToFile('<p>June</p>', 'report.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ textZoom: 100 }),
  );
});

it('moves the PDF into the export directory', async () => {
  const uri = await pdfPrinter.printToFile('<p>June</p>', 'report.pdf');

  expect(uri).toMatch(/\/cache\/exports\/report\.pdf$/);
});

it('replaces an earlier PDF of the same name', async () => {
  await pdfPrinter.printToFile('<p>June</p>', 'report.pdf');

  const uri = await pdfPrinter.printToFile('<p>July</p>', 'report.pdf');

  expect(await new File(uri).text()).toBe('<p>July</p>');
});
