import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deviceFileCache } from '@/services/fileCache/device';
import { deviceFilePicker } from '@/services/filePicker/device';
import { devicePrinter } from '@/services/printer/device';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Writes a file as a native module does, in the module's own cache directory. */
function writeModuleFile(directoryName: string, content: string) {
  const file = new File(Paths.cache, directoryName, 'generated-name');
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri, name: 'vans.csv' };
}

function readFiles(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? readFiles(entry) : entry.textSync()));
}

function pickFile(content: string) {
  const assets = [writeModuleFile('DocumentPicker', content)];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
  return deviceFilePicker.pickFile();
}

function sharePdf(content: string) {
  jest.mocked(printToFileAsync).mockResolvedValue(writeModuleFile('Print', content) as never);
  return devicePrinter.share('<p>', 'cards.pdf');
}

afterEach(() => deviceFileCache.clear());

test.each([
  ['an export', (content: string) => devicePrinter.shareFile(content, 'vans.csv', 'text/csv')],
  ['a shared PDF', sharePdf],
  ['the copy of a picked file', pickFile],
])('clear deletes %s', async (_description, createFile) => {
  await createFile('AB12 CDE');
  expect(readFiles()).toEqual(['AB12 CDE']);

  deviceFileCache.clear();

  expect(readFiles()).toEqual([]);
});

test('a second picked file keeps its name and has its own content', async () => {
  await pickFile('Van 1');

  const file = await pickFile('Van 2');

  expect([file?.name, await file?.content.text()]).toEqual(['vans.csv', 'Van 2']);
});
