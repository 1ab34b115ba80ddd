import type { FilePicker } from '@/services/filePicker/types';

export const previewFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, content: file } : null);
      };
      input.click();
    }),
};
