import type { ExportFile, FileService } from '@/services';

/** Resolves with the URI. When `writeContent` rejects, no partial file remains. */
export async function writeExportFile(
  files: FileService,
  fileName: string,
  writeContent: (file: Pick<ExportFile, 'appendText'>) => Promise<void>,
): Promise<string> {
  const file = files.createExportFile(fileName);
  try {
    await writeContent(file);
  } catch (error) {
    file.discard();
    throw error;
  }
  file.close();
  return file.uri;
}
