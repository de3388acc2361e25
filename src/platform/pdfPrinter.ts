import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/services';

import { ensureExportDirectory } from './files';

const A4_SIZE_PT = { width: 595, height: 842 };
/** Applies on iOS. Android uses the `@page` rule of the HTML. */
const MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
/** Android's WebView defaults to the system font scale, which overflows pages. */
const TEXT_ZOOM_PCT = 100;

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      margins: MARGINS_PT,
      textZoom: TEXT_ZOOM_PCT,
    });
    const destination = new File(ensureExportDirectory(), fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
