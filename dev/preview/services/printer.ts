import type { Printer } from '@/services/printer/types';

async function printHtml(html: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const printWindow = window.open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}

async function downloadFile(content: BlobPart, fileName: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const previewPrinter: Printer = {
  print: printHtml,
  // The browser's print dialog can save the document as a PDF.
  share: printHtml,
  shareFile: downloadFile,
};
