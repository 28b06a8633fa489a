import type { ReactNode } from 'react';
import { createBrowserRouter } from 'react-router';
import { ActivatePage, ResetPasswordPage } from '../auth/set-password-pages';
import { CrashPage, NotFoundPage } from './error-pages';
import { OverviewPage } from './overview-page';
import type { Section, SectionRoute } from './section';
import { useStaffUser } from './session';
import { Shell } from './shell';

const sections = Object.values(
  import.meta.glob<Section>('../*/section.tsx', { eager: true, import: 'section' }),
);

function RoleGate({ route }: { route: SectionRoute }): ReactNode {
  const { role } = useStaffUser();
  return route.roles.includes(role) ? <route.Component /> : <NotFoundPage />;
}

const sectionRoutes = sections
  .flatMap((section) => section.routes ?? [])
  .map((route) => ({ path: route.path, element: <RoleGate route={route} /> }));

export const router = createBrowserRouter(
  [
    { path: '/activate', Component: ActivatePage, ErrorBoundary: CrashPage },
    { path: '/reset-password', Component: ResetPasswordPage, ErrorBoundary: CrashPage },
    {
      element: <Shell sections={sections} />,
      ErrorBoundary: CrashPage,
      children: [
        {
          // A page's crash leaves the navigation usable.
          ErrorBoundary: CrashPage,
          children: [
            { index: true, Component: OverviewPage },
            ...sectionRoutes,
            { path: '*', Component: NotFoundPage },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
