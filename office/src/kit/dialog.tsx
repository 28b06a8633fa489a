import {
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { Banner } from './banner';
import { Stack } from './layout';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  /** When true, the first Escape warns and only the second closes. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  hasUnsavedInput,
  onClose,
  children,
}: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [isDiscardWarningShown, setIsDiscardWarningShown] = useState(false);

  // A layout effect closes the element before it is removed, which returns focus to its opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    // A dismissed file picker and a nested dialog also fire `cancel`.
    if (event.target !== event.currentTarget) return;
    event.preventDefault();
    if (hasUnsavedInput && !isDiscardWarningShown && event.cancelable)
      setIsDiscardWarningShown(true);
    else onClose();
  }

  return (
    <dialog ref={dialogRef} className="dialog" aria-labelledby={titleId} onCancel={handleCancel}>
      <Stack>
        <div>
          <h2 id={titleId} className="dialog-title">
            {title}
          </h2>
          {description && <p className="muted">{description}</p>}
        </div>
        {isDiscardWarningShown && (
          <div role="alert">
            <Banner tone="warning" message="Press Escape again to discard what you entered." />
          </div>
        )}
        {children}
      </Stack>
    </dialog>
  );
}
