import type { StaffUser } from '@rumbu/contract/staff/auth';
import type { ComponentType } from 'react';
import type { Icon } from 'react-feather';

export type StaffRole = StaffUser['role'];

/** In the order that the navigation shows them. */
export const NAVIGATION_GROUPS = ['Queues', 'People', 'Money', 'Setup'] as const;

export interface SectionRoute {
  /** Relative to /office, such as `/kyc/:memberId`. */
  path: string;
  roles: readonly StaffRole[];
  Component: ComponentType;
}

export interface NavigationEntry {
  label: string;
  path: string;
  icon: Icon;
  group: (typeof NAVIGATION_GROUPS)[number];
  /** Ascending within `group`. */
  order: number;
  roles: readonly StaffRole[];
  /** How many items wait for the signed-in user. Shown in the navigation and on the overview. */
  fetchWaitingCount?: () => Promise<number>;
}

/** A part of the member record, which only administrators see. It renders a `Card`, or nothing. */
export interface MemberPanel {
  /** `main` is wide enough for a table; `aside` suits a `DetailList`. */
  column: 'main' | 'aside';
  order: number;
  Component: ComponentType<{ memberId: string }>;
}

/** A first step that the user has yet to take. It renders a `Banner` on the overview, or nothing. */
export interface SetupNotice {
  roles: readonly StaffRole[];
  Component: ComponentType;
}

/** What `office/src/<feature>/section.tsx` exports under the name `section`. */
export interface Section {
  routes?: SectionRoute[];
  navigation?: NavigationEntry[];
  memberPanels?: MemberPanel[];
  setupNotices?: SetupNotice[];
}
