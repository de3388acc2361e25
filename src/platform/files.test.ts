import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeExportFile(...chunks: string[]) {
  const file = files.createExportFile('report.csv');
  for (const chunk of chunks) file.appendText(chunk);
  file.close();
  return new File(file.uri);
}

function mockPickedFile(text: string) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true, overwrite: true });
  copy.writeSync(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'backup.json', lastModified: 0 }],
  });
  return copy;
}

it('appends chunks as UTF-8', async () => {
  const file = writeExportFile('Süd;', '3 €');

  expect(await file.text()).toBe('Süd;3 €');
});

it('replaces an earlier export of the same name', async () => {
  writeExportFile('a longer first export');

  expect(await writeExportFile('second').text()).toBe('second');
});

it('deletes a discarded file', () => {
  const file = files.createExportFile('report.csv');

  file.discard();

  expect(new File(file.uri).exists).toBe(false);
});

it('shares a file with its MIME type and UTI', async () => {
  await files.shareFile('file:///report.csv', 'csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

describe('pickFile', () => {
  it('returns the name, size and text of the file', async () => {
    mockPickedFile('{"version":1}');

    const file = await files.pickFile();

    expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 13 });
    expect(await file?.readText()).toBe('{"version":1}');
  });

  it('offers files of every MIME type', async () => {
    mockPickedFile('{}');

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: '*/*' }),
    );
  });

  it('returns null when the user cancels', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('deleteExportFiles', () => {
  it('deletes exports and copies of picked files', () => {
    const cachedFiles = [writeExportFile('row'), mockPickedFile('{}')];

    files.deleteExportFiles();

    expect(cachedFiles.map(file => file.exists)).toEqual([false, false]);
  });

  it('does not throw when no directory exists', () => {
    files.deleteExportFiles();

    expect(() => {
      files.deleteExportFiles();
    }).not.toThrow();
  });
});
