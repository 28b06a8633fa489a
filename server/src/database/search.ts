/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
