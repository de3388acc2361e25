import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { SharingOptions } from 'expo-sharing';
import { shareAsync } from 'expo-sharing';

import type { ExportFormat, FileService } from '@/services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const SHARING_OPTIONS: Record<ExportFormat, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** The operating system can purge the cache directory at any time. */
export function ensureExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const files: FileService = {
  createExportFile(fileName) {
    const file = new File(ensureExportDirectory(), fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.Append);
    const encoder = new TextEncoder();

    return {
      uri: file.uri,
      appendText(text) {
        handle.writeBytesSync(encoder.encode(text));
      },
      close() {
        handle.close();
      },
      discard() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  shareFile: (uri, format) => shareAsync(uri, SHARING_OPTIONS[format]),

  async pickFile() {
    // Mail and cloud apps give a .json file various MIME types, and a type
    // filter would hide it.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;

    // asset.size is optional; the size of the copy is always known.
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      discard() {
        if (file.exists) file.delete();
      },
    };
  },

  deleteExportFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
