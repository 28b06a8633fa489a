import { MARK_PATH } from '@rumbu/contract/design';
import type { ReactNode } from 'react';

export function Mark(): ReactNode {
  return (
    <svg viewBox="-7 -7 62 62" aria-hidden>
      <path d={MARK_PATH} fillRule="evenodd" />
    </svg>
  );
}

export function Wordmark(): ReactNode {
  return (
    <span className="wordmark">
      <Mark />
      rumbu
    </span>
  );
}
