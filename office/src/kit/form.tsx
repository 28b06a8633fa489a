import { subscribeToSubmitEnd } from '@rumbu/contract/react/submit-events';
import { useEffect, useRef, type ReactNode } from 'react';

function focusFirstInvalidField(form: HTMLFormElement | null): void {
  const field = form?.querySelector<HTMLElement>('[aria-invalid="true"]');
  field?.focus({ preventScroll: true });
  field?.scrollIntoView({ block: 'center' });
}

/** Submits on Enter. The zod schema validates, so the browser's own validation is off. */
export function Form({
  onSubmit,
  children,
}: {
  onSubmit: () => void;
  children: ReactNode;
}): ReactNode {
  const formRef = useRef<HTMLFormElement>(null);
  useEffect(() => subscribeToSubmitEnd(() => focusFirstInvalidField(formRef.current)), []);
  return (
    <form
      ref={formRef}
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
    </form>
  );
}
