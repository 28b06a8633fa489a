import { formatDate, formatMonth, formatNaira } from '@rumbu/contract';
import { DOCUMENT_KIND_LABELS } from '@rumbu/contract/api/documents';
import type { AuditEntry } from '@rumbu/contract/staff/audit';

const KIND_LABELS: Record<string, string> = DOCUMENT_KIND_LABELS;

/** By detail key. Any other value is shown as stored. */
const DETAIL_FORMATTERS: Record<string, (value: string) => string> = {
  amount: formatNaira,
  total: formatNaira,
  month: formatMonth,
  priceDate: formatDate,
  job: formatIdentifier,
  kind: (kind) => KIND_LABELS[kind] ?? formatIdentifier(kind),
};

/** Formats an action or a detail key: "bankAccount.verified" becomes "Bank account verified". */
export function formatIdentifier(identifier: string): string {
  return identifier
    .replace(/\.|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\b(?:kyc|pfa|pin|id)\b|^./g, (match) => match.toUpperCase());
}

export function formatDetails(details: AuditEntry['details']): string {
  return Object.entries(details)
    .flatMap(([key, value]) =>
      value === null ? [] : `${formatIdentifier(key)}: ${DETAIL_FORMATTERS[key]?.(value) ?? value}`,
    )
    .join(' · ');
}
