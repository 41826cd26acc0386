import type { PdfPrinter } from '@/lib/services/PdfPrinter';

const PAGE_CONTENT = 'BT /F1 14 Tf 54 724 Td (Articles are printed to PDF only on a phone.) Tj ET';
const PDF_OBJECTS = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R]/Count 1>>',
  '<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
  `<</Length ${PAGE_CONTENT.length}>>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
];

function createNoticePdf(): string {
  const entryCount = PDF_OBJECTS.length + 1;
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  PDF_OBJECTS.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${offsetTable}trailer\n<</Size ${entryCount}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** Records each document and returns a one-page notice. `mode` is `error`, `stalled` or `null`. */
export function createFakePdfPrinter(
  mode: string | null = null
): PdfPrinter & { printedDocuments: string[] } {
  const printedDocuments: string[] = [];
  return {
    printedDocuments,
    async printHtml(html) {
      if (mode === 'error') throw new Error('The fake printer is in mode "error"');
      if (mode === 'stalled') await new Promise(() => {});
      printedDocuments.push(html);
      return new TextEncoder().encode(createNoticePdf());
    },
  };
}
