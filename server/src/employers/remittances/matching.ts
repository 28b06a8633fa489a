import { normalizeForSearch } from '@rumbu/contract';
import {
  readTypedMemberNumber,
  readTypedPensionNumber,
} from '@rumbu/contract/rules/member-numbers';
import { RowError, type RowReader } from '../spreadsheets/records';
import type { LinkedMember } from './linked-members';

export const IDENTIFIER_COLUMNS = ['memberNumber', 'email', 'pensionNumber'] as const;

const IDENTIFIER_READERS = {
  memberNumber: readTypedMemberNumber,
  email: (text: string) => text.toLowerCase(),
  pensionNumber: readTypedPensionNumber,
};

const NOT_LINKED_MESSAGE =
  'Nobody who is linked to you matches it. Check it, or invite the person and wait for them to accept.';

/** Members by each of their identifiers, whose formats cannot collide. */
export type MemberIndex = Map<string, LinkedMember>;

export function indexMembers(members: LinkedMember[]): MemberIndex {
  const index: MemberIndex = new Map();
  // A listed email is set last and wins: it is the one that the employer knows the member by.
  for (const key of [...IDENTIFIER_COLUMNS, 'listedEmail'] as const) {
    for (const member of members) {
      const identifier = member[key];
      if (identifier) index.set(identifier, member);
    }
  }
  return index;
}

function hasCommonWord(name: string, otherName: string): boolean {
  const splitWords = (text: string): string[] => normalizeForSearch(text).match(/\p{L}+/gu) ?? [];
  const otherWords = splitWords(otherName);
  return splitWords(name).some((word) => otherWords.includes(word));
}

/** Finds the row's member. Everything that the row says about the person must agree. */
export function matchMember(index: MemberIndex, row: RowReader): LinkedMember {
  const lookups = IDENTIFIER_COLUMNS.filter((column) => row.getText(column)).map((column) => ({
    column,
    match: index.get(IDENTIFIER_READERS[column](row.getText(column)) ?? ''),
  }));
  const [firstLookup] = lookups;
  if (!firstLookup) throw new RowError('Give a member number, a pension number or an email.');
  const member = lookups.find(({ match }) => match)?.match;
  if (!member) throw row.createCellError(firstLookup.column, NOT_LINKED_MESSAGE);

  const mismatchMessage = `The rest of the line is for ${member.fullName} (${member.memberNumber}). Correct whichever is wrong.`;
  for (const { column, match } of lookups) {
    const isUnrecordedPensionNumber = column === 'pensionNumber' && !match && !member.pensionNumber;
    if (match !== member && !isUnrecordedPensionNumber)
      throw row.createCellError(column, mismatchMessage);
  }
  // Member numbers are consecutive, so a mistyped one can be a colleague's.
  const name = row.getText('fullName');
  if (name && !row.getText('email') && !hasCommonWord(name, member.fullName)) {
    throw row.createCellError('fullName', mismatchMessage);
  }
  return member;
}
