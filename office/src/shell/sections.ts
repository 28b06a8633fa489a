import { useOutletContext } from 'react-router';
import {
  NAVIGATION_GROUPS,
  type MemberPanel,
  type NavigationEntry,
  type Section,
  type SetupNotice,
  type StaffRole,
} from './section';

/** Every section, for a page rendered inside the shell. */
export function useSections(): Section[] {
  return useOutletContext<Section[]>();
}

export function listNavigationEntries(sections: Section[], role: StaffRole): NavigationEntry[] {
  const entries = sections
    .flatMap((section) => section.navigation ?? [])
    .filter((entry) => entry.roles.includes(role))
    .sort((first, second) => first.order - second.order);
  return NAVIGATION_GROUPS.flatMap((group) => entries.filter((entry) => entry.group === group));
}

export function listMemberPanels(
  sections: Section[],
  column: MemberPanel['column'],
): MemberPanel[] {
  return sections
    .flatMap((section) => section.memberPanels ?? [])
    .filter((panel) => panel.column === column)
    .sort((first, second) => first.order - second.order);
}

export function listSetupNotices(sections: Section[], role: StaffRole): SetupNotice[] {
  return sections
    .flatMap((section) => section.setupNotices ?? [])
    .filter((notice) => notice.roles.includes(role));
}
