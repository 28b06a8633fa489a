import {
  toMemberSearchTerms,
  toMemberSearchText,
  type SearchableMember,
} from '@rumbu/contract/rules/member-search';

// Normalising hundreds of names on every keystroke is too slow for a cheap phone.
const searchTexts = new WeakMap<SearchableMember, string>();

function getSearchText(member: SearchableMember): string {
  const searchText = searchTexts.get(member) ?? toMemberSearchText(member);
  searchTexts.set(member, searchText);
  return searchText;
}

/** Those of `members` that the server would return for `search`, in name order. */
export function searchMembers<Member extends SearchableMember>(
  members: readonly Member[],
  search: string,
): Member[] {
  const terms = toMemberSearchTerms(search);
  return members
    .filter((member) => terms.every((term) => getSearchText(member).includes(term)))
    .sort((first, second) => (getSearchText(first) < getSearchText(second) ? -1 : 1));
}
