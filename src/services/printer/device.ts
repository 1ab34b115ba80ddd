import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from './types';
import { getCachedFile, moveToCache } from '../fileCache/device';

// A4 in points. Without `textZoom`, Android scales the page's text by the system's font size.
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };
// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async print(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
    }
  },

  async share(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = await moveToCache(uri, fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareFile(content, fileName, mimeType) {
    const file = getCachedFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
