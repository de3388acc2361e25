import { noop } from 'es-toolkit';

import type {
  ExportFormat,
  FileService,
  PdfPrinter,
  Unsubscribe,
} from '@/services';

import { createEmitter } from '../observable';
import type { Switches } from '../switches';

export interface SharedFile {
  name: string;
  format: ExportFormat;
  /** For a PDF, the HTML that a phone would print. */
  text: string;
}

export interface MemoryFiles extends FileService {
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: SharedFile[];
  listExportFileNames: () => string[];
  subscribeToShares: (listener: (file: SharedFile) => void) => Unsubscribe;
}

/** Its `pickFile` behaves like a cancelled picker. */
export function createMemoryFiles(
  storageSwitch: Switches['storage'],
): MemoryFiles {
  const filesByUri = new Map<string, { name: string; text: string }>();
  const sharedFiles: SharedFile[] = [];
  const shares = createEmitter<SharedFile>();

  return {
    createExportFile(name) {
      const uri = `memory:///exports/${name}`;
      const file = { name, text: '' };
      filesByUri.set(uri, file);
      return {
        uri,
        appendText(text) {
          if (storageSwitch.getValue() === 'full') {
            throw new Error(`No space left for file "${name}"`);
          }
          file.text += text;
        },
        close: noop,
        discard() {
          filesByUri.delete(uri);
        },
      };
    },
    shareFile(uri, format) {
      const file = filesByUri.get(uri);
      if (!file) return Promise.reject(new Error(`No file at URI "${uri}"`));
      const sharedFile = { ...file, format };
      sharedFiles.push(sharedFile);
      shares.emit(sharedFile);
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(null),
    deleteExportFiles() {
      filesByUri.clear();
    },
    sharedFiles,
    listExportFileNames: () => [...filesByUri.values()].map(({ name }) => name),
    subscribeToShares: shares.subscribe,
  };
}

/** Writes the HTML itself to the file. */
export function createHtmlPrinter(files: FileService): PdfPrinter {
  return {
    printToFile(html, fileName) {
      const file = files.createExportFile(fileName);
      file.appendText(html);
      file.close();
      return Promise.resolve(file.uri);
    },
  };
}
