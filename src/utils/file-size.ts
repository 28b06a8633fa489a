const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Formats a size as "240 KB" or "1.5 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}
