import { useEffect, useState } from 'react';

/** Becomes true after the component's first frame. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const handle = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(handle);
  }, []);
  return isPainted;
}
