/** Holds the files that the printer has shared and the copies that the file picker has made. */
export interface FileCache {
  clear(): void;
}
