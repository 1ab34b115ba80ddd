export interface Printer {
  /** Opens the system print dialog. Resolves also when the user cancels it. */
  print(html: string): Promise<void>;
  /** Renders `html` to an A4 PDF named `fileName` and opens the share sheet. */
  share(html: string, fileName: string): Promise<void>;
  /** Writes `content` to a file named `fileName` and opens the share sheet. */
  shareFile(
    content: string | Uint8Array<ArrayBuffer>,
    fileName: string,
    mimeType: string,
  ): Promise<void>;
}
