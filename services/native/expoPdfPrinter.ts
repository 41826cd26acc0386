import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import { PDF_MARGIN_PT, type PdfPrinter } from '@/lib/services/PdfPrinter';

/** Android takes margins from the document. iOS takes an option, and must not add the two. */
function createPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS !== 'ios') return { html };
  const margin = PDF_MARGIN_PT;
  return {
    html: `${html}<style>@page { margin: 0; }</style>`,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const expoPdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const { uri } = await printToFileAsync(createPrintOptions(html));
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
