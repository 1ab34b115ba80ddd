/** "7K4MQ2XD" becomes "7K4M-Q2XD". */
export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)}-${shortCode.slice(4)}`;
}
