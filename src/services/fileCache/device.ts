import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from './types';

const DIRECTORY_NAME = 'account-files';

/** Returns the location of `fileName` in the directory that `clear` deletes. */
export function getCachedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Moves the file at `uri`, which a native module wrote, to the location of `fileName`. */
export async function moveToCache(uri: string, fileName: string): Promise<File> {
  const file = getCachedFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

export const deviceFileCache: FileCache = {
  clear() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
