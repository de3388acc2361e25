import { noop } from 'es-toolkit';

import type { PickedFile } from '@/services';

import type { SharedFile } from '../memory/memoryFiles';

/** A PDF is downloaded as the HTML that a phone would print. */
export function downloadFile({ name, format, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = format === 'pdf' ? `${name}.html` : name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';

  return new Promise(resolve => {
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              readText: () => file.text(),
              discard: noop,
            }
          : null,
      );
    });
    input.addEventListener('cancel', () => {
      resolve(null);
    });
    input.click();
  });
}
