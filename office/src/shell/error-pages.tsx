import type { ReactNode } from 'react';
import { AlertCircle, Compass } from 'react-feather';
import { Button, ButtonLink, EmptyState, Page } from '../kit';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There is nothing here"
        message="The address may be wrong, or the page may not be open to your account."
        action={<ButtonLink to="/" label="Go to the overview" />}
      />
    </Page>
  );
}

export function CrashPage(): ReactNode {
  return (
    <Page title="Something went wrong">
      <EmptyState
        icon={AlertCircle}
        tone="danger"
        title="This page could not be shown"
        message="Everything that you saved is safe."
        action={<Button label="Reload" onClick={() => window.location.reload()} />}
      />
    </Page>
  );
}
