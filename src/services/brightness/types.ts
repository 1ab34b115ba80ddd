export interface Brightness {
  maximise(): Promise<void>;
  /** Undoes `maximise`. */
  restore(): Promise<void>;
}
