function toCompactCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s/\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Parses "rm 1000 0001" or "10000001" into "RM10000001". Returns null when `text` is invalid. */
export function readTypedMemberNumber(text: string): string | null {
  const [, digits] = /^(?:RM)?(\d{8})$/.exec(toCompactCode(text)) ?? [];
  return digits ? `RM${digits}` : null;
}

/** Parses 12 digits, with or without their prefix, into "PEN…". Returns null when `text` is invalid. */
export function readTypedPensionNumber(text: string): string | null {
  const [, digits] = /^(?:PEN)?(\d{12})$/.exec(toCompactCode(text)) ?? [];
  return digits ? `PEN${digits}` : null;
}
