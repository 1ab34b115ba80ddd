import type { Printer } from '@/services/printer/types';

async function printHtml(html: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const printWindow = window.open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}

export const previewPrinter: Printer = {
  print: printHtml,
  // The browser's print dialog can save the document as a PDF.
  share: printHtml,

  async shareText(text, fileName, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
