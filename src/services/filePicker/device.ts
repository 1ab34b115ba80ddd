import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './types';
import { moveToCache } from '../fileCache/device';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // No type filter: Android's providers give a CSV file any of several MIME types.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    // The asset is the picker's copy. One name for every copy keeps only the latest.
    return { name: assets[0].name, content: await moveToCache(assets[0].uri, 'picked-file') };
  },
};
