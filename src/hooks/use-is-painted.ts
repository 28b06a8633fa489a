import { startTransition, useEffect, useState } from 'react';

/** Becomes true after the component's first frame, in a render that input can interrupt. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const handle = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    return () => cancelAnimationFrame(handle);
  }, []);
  return isPainted;
}
