export const PDF_MARGIN_PT = 54;

export interface PdfPrinter {
  /**
   * Returns the bytes of a PDF. `html` must embed its images and fonts as `data:` URIs, and
   * declare PDF_MARGIN_PT as its `@page` margin.
   */
  printHtml(html: string): Promise<Uint8Array>;
}
