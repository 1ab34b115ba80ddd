export interface PickedFile {
  name: string;
  /** Can be appended to a FormData. */
  content: Blob;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null when the user cancels it. */
  pickFile(): Promise<PickedFile | null>;
}
