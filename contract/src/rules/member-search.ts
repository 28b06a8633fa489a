import { readTypedPhone } from './phone';
import { normalizeForSearch } from './text';

export interface SearchableMember {
  fullName: string;
  phone: string | null;
  memberNumber: string | null;
}

const PARTIAL_NUMBER = /^(rm)?[\d\s+().\p{Pd}]*\d[\s).\p{Pd}]*$/u;

/** The terms of `search`. A member matches when their search text contains every term. */
export function toMemberSearchTerms(search: string): string[] {
  const phone = readTypedPhone(search);
  if (phone) return [phone];
  const text = normalizeForSearch(search);
  if (!PARTIAL_NUMBER.test(text)) return text.split(/[\s,\p{Pd}]/u).filter(Boolean);
  const compact = text.replace('(0)', '').replace(/[^rm\d]/g, '');
  // Phones are stored in E.164, which has no trunk prefix.
  return [compact.replace(/^(234)?0(?=[789])/, '$1')];
}

export function toMemberSearchText({ fullName, phone, memberNumber }: SearchableMember): string {
  return normalizeForSearch([fullName, phone, memberNumber].join(' '));
}
