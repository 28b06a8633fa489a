/** Formats an action or a detail key: "bankAccount.verified" becomes "Bank account verified". */
export function formatIdentifier(identifier: string): string {
  return identifier
    .replace(/\.|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\b(?:kyc|pfa|pin|id)\b|^./g, (match) => match.toUpperCase());
}
