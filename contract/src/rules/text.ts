import { groupThousands } from './money';

/** Lower-cases `text` and strips accents and extra spaces, so that "Ọláolúwa" matches "olaoluwa". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Formats a count with its noun: "1 member", "3,000 members". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}
