import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './types';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's providers give a CSV file any of several MIME types.
    const { assets } = await getDocumentAsync();
    return assets ? { name: assets[0].name, content: new File(assets[0].uri) } : null;
  },
};
