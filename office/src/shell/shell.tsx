import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { Outlet, useLocation } from 'react-router';
import { SignInPage } from '../auth/sign-in-page';
import { QueryView } from '../kit';
import type { Section } from './section';
import { listNavigationEntries } from './sections';
import { sessionQuery, StaffUserContext, useStaffUser } from './session';
import { Sidebar } from './sidebar';
import { useWaitingCountRefresh } from './waiting-counts';

function MainRegion({ sections }: { sections: Section[] }): ReactNode {
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  useWaitingCountRefresh(pathname);

  useEffect(() => {
    window.scrollTo(0, 0);
    // The next Tab then starts in the new page, unless one of its fields already has the focus.
    if (!mainRef.current?.contains(document.activeElement)) {
      mainRef.current?.focus({ preventScroll: true });
    }
  }, [pathname]);

  return (
    <main id="main" ref={mainRef} tabIndex={-1} className="main">
      <Outlet context={sections} />
    </main>
  );
}

function SignedInLayout({ sections }: { sections: Section[] }): ReactNode {
  const { role } = useStaffUser();
  return (
    <div className="shell">
      <a href="#main" className="skip-link">
        Skip to content
      </a>
      <Sidebar entries={listNavigationEntries(sections, role)} />
      <MainRegion sections={sections} />
    </div>
  );
}

/** Shows the sign-in page at the current URL until there is a session, so deep links survive it. */
export function Shell({ sections }: { sections: Section[] }): ReactNode {
  const session = useQuery(sessionQuery);
  if (!session.data) return <QueryView query={session}>{() => <SignInPage />}</QueryView>;
  return (
    <StaffUserContext value={session.data}>
      <SignedInLayout key={session.data.id} sections={sections} />
    </StaffUserContext>
  );
}
