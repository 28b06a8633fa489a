const listeners = new Set<() => void>();

/** Calls `listener` after any form's submit has ended and its errors are rendered. */
export function subscribeToSubmitEnd(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitSubmitEnd(): void {
  listeners.forEach((listener) => listener());
}
